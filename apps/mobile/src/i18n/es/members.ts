import type { Translation } from "../types";

export const members: Translation<"members"> = {
  memberSection: "Miembros · {{count}}",
  guestSection: "Invitados · {{count}}",
  archivedSection: "Archivados · {{count}}",
  mergedSection: "Fusionados · {{count}}",
  owner: "Organiza",
  you: "Tú",
  mergedInto: "Cuenta como {{name}}",
  guestHint: "Los invitados juegan sin cuenta y pueden reclamar sus resultados más adelante.",
  name: {
    label: "Nombre",
    ownLabel: "Tu nombre",
    required: "Escribe un nombre.",
    tooLong: "Usa como máximo {{max}} caracteres.",
  },
  add: {
    action: "Añadir invitado",
    submit: "Añadir",
    duplicate: "{{name}} ya juega en esta liga. ¿Es la misma persona?",
    useExisting: "Sí, es la misma",
    addAnother: "No, añadir otra",
  },
  viewProfile: "Ver perfil",
  rename: "Cambiar nombre",
  archive: "Archivar",
  archiveDescription: "Conserva sus resultados, pero sale de la clasificación",
  unarchive: "Recuperar",
  merge: {
    action: "Fusionar con otra persona",
    description: "Para alguien que aparece dos veces",
    pickTitle: "¿Quién es {{name}}?",
    title: "¿Fusionar a {{name}} con {{target}}?",
    message:
      "Sus partidas contarán como las de una sola persona y se recalcularán las puntuaciones. Puedes deshacerlo.",
    confirm: "Fusionar",
    sameMatch:
      "Coincidieron en una partida de {{game}} el {{day}}, así que no pueden ser la misma persona.",
  },
  unmerge: {
    action: "Deshacer fusión",
    title: "¿Separar de nuevo a {{name}}?",
    message: "Sus partidas dejarán de contar para {{target}} y se recalcularán las puntuaciones.",
  },
  transfer: {
    action: "Ceder la liga",
    title: "¿Ceder la liga a {{name}}?",
    message: "Gestionará la liga, sus miembros y sus campeonatos. Tú sigues como miembro.",
  },
  remove: {
    action: "Quitar de la liga",
    title: "¿Quitar a {{name}}?",
    message: "Perderá el acceso a la liga. Sus resultados se quedan en el historial.",
    codeUnchanged:
      "{{name}} ya no está en la liga, pero el código anterior sigue funcionando. Reinténtalo para cambiarlo.",
    regenerate: "Generar otro código",
    regenerateDescription: "Para que no pueda volver con el anterior",
  },
  claim: {
    action: "Reclamar un invitado",
    description: "¿Jugabas antes de tener cuenta? Quédate con esos resultados.",
    title: "¿Está tu nombre en esta lista?",
    message:
      "Si alguien anotó tus partidas antes de que te unieras, elige tu nombre para que sean tuyas.",
    skip: "No, no estoy",
    confirmTitle: "¿Eres {{name}}?",
    confirmMessage:
      "Sus partidas contarán como tuyas. Solo quien organiza la liga puede deshacerlo.",
    confirm: "Sí, soy yo",
    emptyTitle: "No hay invitados que reclamar",
    emptyMessage: "Cuando alguien añada invitados a la liga, sus nombres aparecerán aquí.",
    pickLeague: "¿En qué liga?",
  },
};
