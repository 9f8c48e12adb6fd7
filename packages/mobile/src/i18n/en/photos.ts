export const photos = {
  choose: 'Choose photo',
  replace: 'Replace photo',
  remove: 'Remove photo',
  uploading: 'Uploading the photo',
  meetingPoint: 'Meeting point',
  showMeetingPoint: 'Show the photo of the meeting point',
};

export const photosErrors = {
  file_too_large:
    'This file is too large. Choose one of up to {{maxMegabytes}}\u00a0MB.',
  invalid_image:
    'This file can’t be read as a photo. Choose a JPEG, PNG or WebP image.',
  too_many_pixels:
    'This photo is too large. Choose one of up to {{maxMegapixels}} megapixels.',
  photo_not_ready: 'The photo is still being prepared. Try again in a moment.',
};
