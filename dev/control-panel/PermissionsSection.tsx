import type { ReactElement } from 'react';

import type { PermissionName, PermissionStatus } from '@/device/device';

import { updatePhoneState } from '../phone-state';
import { Section, Select, usePhoneState, type SectionProps } from './fields';

const LABELS: Record<PermissionName, string> = {
  camera: 'Camera',
  photos: 'Photos',
  sms: 'SMS',
  contacts: 'Contacts',
};
const PROMPT_ANSWERS: PermissionStatus[] = ['granted', 'limited', 'denied', 'blocked'];

export function PermissionsSection({ getControls }: SectionProps): ReactElement {
  const { permissions, promptAnswer } = usePhoneState();
  return (
    <Section title="Permissions">
      {(Object.keys(LABELS) as PermissionName[]).map((name) => (
        <Select
          key={name}
          label={LABELS[name]}
          value={permissions[name]}
          options={['undetermined', ...PROMPT_ANSWERS, 'unavailable']}
          onChange={(status) => getControls().setPermission(name, status)}
        />
      ))}
      <Select
        label="Answer to a prompt"
        value={promptAnswer}
        options={PROMPT_ANSWERS}
        onChange={(status) => updatePhoneState({ promptAnswer: status })}
      />
    </Section>
  );
}
