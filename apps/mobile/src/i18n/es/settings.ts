import type { Translation } from "../types";

export const settings: Translation<"settings"> = {
  localTitle: "Sin cuenta",
  localMessage:
    "Tu liga solo existe en este teléfono. Inicia sesión para tener una copia y compartirla.",
  expiredTitle: "Sesión caducada",
  account: "Cuenta",
  displayName: "Cambiar nombre",
  photo: {
    action: "Foto de perfil",
    camera: "Hacer una foto",
    library: "Elegir de la galería",
    remove: "Quitar foto",
    denied:
      "Palmarés necesita permiso para usar la cámara o tus fotos. Concédelo en los ajustes del teléfono.",
  },
  language: {
    title: "Idioma",
    system: "Sistema",
    en: "English",
    es: "Español",
  },
  notifications: {
    title: "Notificaciones",
    label: "Novedades de tus ligas",
    description: "Partidas en las que jugaste y temporadas terminadas, cuando la app se sincroniza",
    denied: "Las notificaciones de Palmarés están desactivadas en los ajustes del teléfono.",
  },
  signOut: {
    action: "Cerrar sesión",
    title: "¿Cerrar sesión?",
    message: "Tus ligas seguirán aquí cuando vuelvas a entrar.",
    pending_one:
      "{{count}} cambio aún no se ha sincronizado. Se queda en este teléfono hasta que vuelvas a entrar en esta cuenta.",
    pending_other:
      "{{count}} cambios aún no se han sincronizado. Se quedan en este teléfono hasta que vuelvas a entrar en esta cuenta.",
  },
  deleteAccount: {
    action: "Eliminar cuenta",
    title: "¿Eliminar tu cuenta?",
    message:
      "Se borran tu nombre, tu correo y tu foto, y tus resultados quedan como «Antiguo miembro». Cada liga que organizas pasa a quien lleve más tiempo en ella, o se elimina si no queda nadie. No se puede deshacer.",
    confirm: "Eliminar mi cuenta",
  },
  about: "Acerca de",
  version: "Versión {{version}}",
  licences: "Licencias de código abierto",
};
