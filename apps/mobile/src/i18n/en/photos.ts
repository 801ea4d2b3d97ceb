export const photos = {
  title: "Photos",
  count_one: "{{count}} photo",
  count_other: "{{count}} photos",
  add: "Add photos",
  camera: "Take a photo",
  library: "Choose from library",
  photo: "Photo {{number}} of {{total}}",
  previous: "Previous photo",
  next: "Next photo",
  remove: "Remove photo",
  removeTitle: "Remove this photo?",
  removeMessage: "It will no longer be part of this match.",
  unavailable: "This photo has not reached this phone yet.",
  pickFailed: "That photo could not be added. Try another one.",
  uploadFailed: "A photo could not be uploaded. It is safe on this phone.",
  uploadState: { queued: "Waiting", uploading: "Uploading", failed: "Not sent" },
  denied: {
    camera:
      "Palmarés cannot use the camera. Allow it in settings. The match saves without photos too.",
    library:
      "Palmarés cannot see your photos. Allow it in settings. The match saves without photos too.",
  },
} as const;
