import { useState, type ReactElement } from 'react';

import { createSampleAlerts } from '../sample-alerts';
import { Section, Select, TextInput, usePhoneState, type SectionProps } from './fields';

const SAMPLE_MESSAGES = {
  'Card alert': {
    sender: 'HARBORBANK',
    body: 'Harbor Bank: your card ending 4410 was charged $18.40 at JUNIPER LANE CAFE.',
  },
  'One-time code': {
    sender: 'HARBORBANK',
    body: '482913 is your code for a payment of $54.00 at KITE',
  },
  Personal: { sender: '+14155550188', body: 'Running ten minutes late, sorry!' },
};

type SampleName = keyof typeof SAMPLE_MESSAGES;

export function MessagesSection({ getControls }: SectionProps): ReactElement {
  const { inbox } = usePhoneState();
  const [sampleName, setSampleName] = useState<SampleName>('Card alert');
  const [message, setMessage] = useState(SAMPLE_MESSAGES[sampleName]);

  function selectSample(name: SampleName): void {
    setSampleName(name);
    setMessage(SAMPLE_MESSAGES[name]);
  }

  return (
    <Section title="Messages">
      <Select
        label="Sample"
        value={sampleName}
        options={Object.keys(SAMPLE_MESSAGES) as SampleName[]}
        onChange={selectSample}
      />
      <TextInput
        label="Sender"
        value={message.sender}
        onChange={(sender) => setMessage({ ...message, sender })}
      />
      <TextInput
        label="Text"
        value={message.body}
        onChange={(body) => setMessage({ ...message, body })}
      />
      <button onClick={() => getControls().deliverMessage(message)}>Deliver the message</button>
      <button onClick={() => createSampleAlerts(new Date()).forEach(getControls().deliverMessage)}>
        Add six months of past bank alerts
      </button>
      <p>{inbox.length} in the inbox. The app reads it on opening and in the background task.</p>
    </Section>
  );
}
