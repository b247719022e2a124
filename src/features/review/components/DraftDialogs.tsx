import type { ReactElement } from 'react';

import { Dialog } from '@/components';
import { reviewStrings as strings } from '@/strings/review';

import type { DraftReviewModel } from '../hooks/useDraftReview';

interface DraftDialogsProps {
  model: DraftReviewModel;
  onLeave: () => void;
}

export function DraftDialogs({ model, onLeave }: DraftDialogsProps): ReactElement {
  const { dialogs, duplicate, images } = model;
  return (
    <>
      <Dialog
        {...dialogs.duplicate.props}
        title={duplicate?.title ?? ''}
        message={duplicate?.message ?? ''}
        confirm={{
          label: strings.duplicate.keepBoth,
          onPress: () => dialogs.duplicate.closeThen(model.save),
        }}
        alternative={{
          label: strings.duplicate.discard,
          onPress: () => dialogs.duplicate.closeThen(model.discard),
        }}
      />
      <Dialog
        {...dialogs.discard.props}
        title={strings.discardDialog.titles[model.form.kind]}
        message={strings.discardDialog.message}
        confirm={{
          label: strings.discard,
          isDestructive: true,
          onPress: () => dialogs.discard.closeThen(model.discard),
        }}
      />
      <Dialog
        {...dialogs.leave.props}
        title={strings.leaveDraftDialog.title}
        message={strings.leaveDraftDialog.message}
        confirm={{
          label: strings.leaveDraftDialog.confirm,
          onPress: () => dialogs.leave.closeThen(onLeave),
        }}
        cancelLabel={strings.keepEditing}
      />
      <Dialog
        {...images.removeDialog.props}
        title={strings.removeImageDialog.title}
        message={strings.removeImageDialog.message}
        confirm={{
          label: strings.removeImageDialog.confirm,
          isDestructive: true,
          onPress: images.removeShownImage,
        }}
      />
    </>
  );
}
