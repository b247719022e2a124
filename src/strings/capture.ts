function countPhotos(count: number): string {
  return count === 1 ? '1 photo' : `${count} photos`;
}

export const captureStrings = {
  title: 'Capture',
  savingTo: (spreadsheetTitle: string) => `Saving to “${spreadsheetTitle}”`,
  kinds: { receipt: 'Receipt', card: 'Business card' },
  kindCaptions: { receipt: 'Total, date and items', card: 'Name, phone and email' },
  recent: 'Recent',
  seeAll: 'See all',

  source: {
    titles: { receipt: 'Add a receipt', card: 'Add a business card' },
    addPhotoTitle: 'Add a photo',
    addPhotoCaptions: {
      receipt: 'The receipt, or its next part',
      card: 'The card, or its other side',
    },
    camera: 'Take photo',
    cameraCaption: 'One, or several in a row',
    gallery: 'Choose from gallery',
    galleryCaption: (limit: number) => `Up to ${countPhotos(limit)} at once`,
    files: 'Choose a file',
    filesCaption: 'A PDF or an image from Files',
    manual: 'Enter manually',
    manualCaption: 'No photo needed',
    unavailable: 'Not available on this device',
  },

  grouping: {
    title: (count: number) => `What’s in these ${count} photos?`,
    separate: { receipt: 'Separate receipts', card: 'Separate cards' },
    separateCaption: 'Each gets its own row',
    together: { receipt: 'One long receipt', card: 'Both sides of one card' },
    togetherCaption: 'Read together, saved as one row',
  },

  skippedFiles: (count: number, reason: string) =>
    `${count === 1 ? '1 file was' : `${count} files were`} not added. ${reason}`,
  batchLimit: (limit: number) => `Add up to ${limit} at once.`,
  tooManyImages: (limit: number) => `One capture holds up to ${countPhotos(limit)}.`,

  drafts: {
    label: (count: number) => `To review · ${count}`,
    reviewAll: 'Review all',
    untitled: { receipt: 'New receipt', card: 'New business card' },
    added: (time: string) => `Added ${time}`,
    states: {
      extracting: 'Extracting',
      waiting: 'Waiting',
      failed: 'Not read',
      incomplete: 'Draft',
      flagged: 'Check',
      duplicate: 'Duplicate',
      ready: 'Ready',
    },
    progressLabel: 'Reading progress',
    progress: (readCount: number, count: number) => `Read ${readCount} of ${count}`,
    paused: (count: number) => `${count} waiting to be read`,
    readyCount: (count: number) => `${count} ready to save`,
    failedCount: (count: number) => `${count} couldn’t be read`,
    retryAll: 'Retry all',
    saveReady: (count: number) => `Save ${count} ready`,
    saveAll: 'Save all',
    saveAllLabel: (count: number) => `Save all: ${count} ready`,
    savedCount: (count: number) => `${count} saved`,
  },

  camera: {
    title: 'Camera',
    shutter: 'Take photo',
    torchOn: 'Turn torch on',
    torchOff: 'Turn torch off',
    modeLabel: 'What to photograph',
    modes: {
      receipt: { single: 'Single', several: 'Several', pages: 'Long receipt' },
      card: { single: 'Single', several: 'Several', pages: 'Both sides' },
    },
    firstHints: {
      receipt: {
        single: 'Fit the receipt in the frame',
        several: 'One photo for each receipt',
        pages: 'Start at the top of the receipt',
      },
      card: {
        single: 'Fit the card in the frame',
        several: 'One photo for each card',
        pages: 'Start with the front',
      },
    },
    nextHints: {
      receipt: { single: '', several: 'Next receipt', pages: 'Move down to the next part' },
      card: { single: '', several: 'Next card', pages: 'Now the back' },
    },
    photoCount: countPhotos,
    done: 'Done',
    shotFailed: 'The photo wasn’t taken. Try again.',
    deniedTitle: 'The camera is off for Sliprow',
    deniedMessage: 'Allow it to photograph receipts and cards, or choose a photo you already have.',
    allow: 'Allow camera',
    failedTitle: 'The camera didn’t start',
    failedMessage: 'Another app may be using it. Try again, or choose a photo you already have.',
  },

  crop: {
    title: 'Crop',
    imageLabel: 'Photo to crop',
    rotate: 'Rotate',
    adjust: 'Adjust edges',
    reset: 'Reset',
    retake: 'Retake',
    usePhoto: 'Use photo',
    edgeLabel: 'Edge to move',
    edges: { top: 'Top', bottom: 'Bottom', left: 'Left', right: 'Right' },
    moveIn: 'Move in',
    moveOut: 'Move out',
    percent: (percent: number) => `${percent}%`,
    trimmed: (edge: string, percent: number) => `${edge}: ${percent}% trimmed`,
  },
};
