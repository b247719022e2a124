import { useRef, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button, Dialog, Header } from '@/components';
import type { Capture } from '@/domain/records';
import { reviewStrings as strings } from '@/strings/review';

import { useCaptureEditor } from '../hooks/useCaptureEditor';
import { CardForm } from './CardForm';
import { ReceiptForm } from './ReceiptForm';
import { ReviewLayout } from './ReviewLayout';

/** Edits a saved capture. Saving updates its row. */
export function CaptureEditor({ capture }: { capture: Capture }): ReactElement {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const model = useCaptureEditor(capture, () => scrollRef.current?.scrollTo({ y: 0 }));
  const { form } = model;
  return (
    <>
      <ReviewLayout
        header={
          <Header isForm title={strings.editTitles[capture.kind]} onBack={model.requestClose} />
        }
        image={model.image}
        footer={
          <Button label={strings.saveChanges} isLoading={model.isBusy} onPress={model.save} />
        }
        scrollRef={scrollRef}
      >
        {capture.kind === 'receipt' ? (
          <ReceiptForm form={form} captureId={capture.id} />
        ) : (
          <CardForm form={form} />
        )}
      </ReviewLayout>
      <Dialog
        {...model.leaveDialog.props}
        title={strings.leaveEditDialog.title}
        message={strings.leaveEditDialog.message}
        confirm={{
          label: strings.leaveEditDialog.confirm,
          isDestructive: true,
          onPress: model.discardChanges,
        }}
        cancelLabel={strings.keepEditing}
      />
    </>
  );
}
