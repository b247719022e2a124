import { useEffect, useState, type ReactElement } from 'react';

import { FAKE_GOOGLE_URL } from '../addresses';
import { updatePhoneState } from '../phone-state';
import { DEFAULT_CAMERA_SAMPLE, getSampleUri, IMAGE_SAMPLE_NAMES, SAMPLE_NAMES } from '../samples';
import { fetchBlob } from '../stand-ins/blobs';
import { Section, Select, usePhoneState, type SectionProps } from './fields';

const EXTRACTION_MODE_URL = `${FAKE_GOOGLE_URL}/control/extraction`;
const EXTRACTION_MODES = ['real', 'canned', 'error'] as const;

type ExtractionMode = (typeof EXTRACTION_MODES)[number];

export function CaptureSection({ getControls }: SectionProps): ReactElement {
  const { cameraSample } = usePhoneState();
  const [sharedSample, setSharedSample] = useState(DEFAULT_CAMERA_SAMPLE);
  const [extractionMode, setExtractionMode] = useState<ExtractionMode>('real');

  useEffect(() => {
    void fetch(EXTRACTION_MODE_URL)
      .then((response) => response.json())
      .then(({ mode }) => setExtractionMode(mode));
  }, []);

  async function changeExtractionMode(mode: ExtractionMode): Promise<void> {
    await fetch(EXTRACTION_MODE_URL, {
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ mode }),
    });
    setExtractionMode(mode);
  }

  async function shareSample(): Promise<void> {
    getControls().shareFiles([await fetchBlob(getSampleUri(sharedSample))]);
  }

  return (
    <Section title="Capture">
      <Select
        label="The camera sees"
        value={cameraSample ?? DEFAULT_CAMERA_SAMPLE}
        options={IMAGE_SAMPLE_NAMES}
        onChange={(name) => updatePhoneState({ cameraSample: name })}
      />
      <Select
        label="Extraction"
        value={extractionMode}
        options={EXTRACTION_MODES}
        onChange={changeExtractionMode}
      />
      <Select
        label="Sample to share"
        value={sharedSample}
        options={SAMPLE_NAMES}
        onChange={setSharedSample}
      />
      <button onClick={shareSample}>Share it with Sliprow</button>
      <p>The gallery and Files open files from this computer.</p>
    </Section>
  );
}
