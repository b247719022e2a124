import type { ReactElement } from 'react';

import { updatePhoneState } from '../phone-state';
import { Checkbox, Section, TextInput, usePhoneState, type SectionProps } from './fields';

export function SystemSection({ getControls }: SectionProps): ReactElement {
  const state = usePhoneState();
  return (
    <Section title="System">
      <Checkbox
        label="Airplane mode"
        value={state.isAirplaneMode}
        onChange={(isAirplaneMode) => updatePhoneState({ isAirplaneMode })}
      />
      <Checkbox
        label="Full disk"
        value={state.isDiskFull}
        onChange={(isDiskFull) => updatePhoneState({ isDiskFull })}
      />
      <TextInput
        label="Clipboard"
        value={state.clipboard}
        onChange={(clipboard) => updatePhoneState({ clipboard })}
      />
      <button onClick={() => getControls().reopenApp()}>Leave and reopen the app</button>
      <button
        disabled={!state.isBackgroundTaskRegistered || state.isAirplaneMode}
        onClick={() => getControls().runBackgroundTask()}
      >
        Run the background task
      </button>
      <p>Last handed to the system: {state.systemRequests.at(-1) ?? 'nothing'}</p>
    </Section>
  );
}
