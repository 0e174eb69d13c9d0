export const photos = {
  photo: 'Photo',
  retake: 'Retake',
  take: 'Take the photo',
  failed: 'The photo wasn’t saved. Try again.',
  denied: 'Camera access is off',
  deniedText: 'Allow the camera to take a photo.',
  missing: 'The photo isn’t here yet',
  missingText: 'Either phone may be without signal. Tap to try again.',
};
