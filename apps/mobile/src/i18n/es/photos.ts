import type { Translation } from "../types";

export const photos: Translation<"photos"> = {
  title: "Fotos",
  count_one: "{{count}} foto",
  count_other: "{{count}} fotos",
  add: "Añadir fotos",
  camera: "Hacer una foto",
  library: "Elegir de la galería",
  photo: "Foto {{number}} de {{total}}",
  previous: "Foto anterior",
  next: "Foto siguiente",
  remove: "Quitar foto",
  removeTitle: "¿Quitar esta foto?",
  removeMessage: "Dejará de formar parte de esta partida.",
  unavailable: "Esta foto todavía no ha llegado a este teléfono.",
  pickFailed: "No se ha podido añadir esa foto. Prueba con otra.",
  uploadFailed: "No se ha podido subir una foto. Está a salvo en este teléfono.",
  uploadState: { queued: "En espera", uploading: "Subiendo", failed: "Sin enviar" },
  denied: {
    camera:
      "Palmarés no puede usar la cámara. Permítelo en los ajustes. La partida también se guarda sin fotos.",
    library:
      "Palmarés no puede ver tus fotos. Permítelo en los ajustes. La partida también se guarda sin fotos.",
  },
};
