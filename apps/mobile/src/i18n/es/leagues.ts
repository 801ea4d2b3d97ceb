import type { Translation } from "../types";

export const leagues: Translation<"leagues"> = {
  tabs: {
    leagues: "Ligas",
    tools: "Herramientas",
    settings: "Ajustes",
    standings: "Clasificación",
    matches: "Partidas",
    championships: "Campeonatos",
    members: "Miembros",
  },
  list: {
    title: "Tus ligas",
    create: "Crear",
    join: "Usar código",
    loading: "Buscando tus ligas…",
    emptyTitle: "Crea tu primera liga",
    emptyMessage:
      "Una liga guarda las partidas, puntuaciones y campeonatos de tu grupo. Crea una o únete con el código de alguien.",
    emptyLocalMessage:
      "Una liga guarda las partidas, puntuaciones y campeonatos de tu grupo. Esta se queda en tu teléfono.",
    unreachableTitle: "Tus ligas aún no han llegado",
    unreachableMessage:
      "Aparecerán en cuanto este teléfono conecte con el servidor. Mientras, puedes crear una.",
    localNotice:
      "Esta liga solo existe en este teléfono. Inicia sesión para tener una copia, invitar a tu grupo y crear más ligas.",
    signIn: "Iniciar sesión",
  },
  card: {
    memberCount_one: "{{count}} miembro",
    memberCount_other: "{{count}} miembros",
    neverPlayed: "sin partidas",
    playedToday: "se jugó hoy",
    playedYesterday: "se jugó ayer",
    playedOn: "se jugó el {{day}}",
    leads: "{{name}} lidera",
    leadsBy: "{{name}} lidera (+{{gap}})",
    level: "Empate en cabeza",
    readOnly: "Solo lectura",
    yourRank: "Tu puesto: {{position}}, con {{rating}}",
  },
  move: {
    title: "¿Te traes «{{name}}»?",
    message:
      "Esta liga solo existe en este teléfono. Pásala a tu cuenta, con sus partidas, fotos y temporadas, para tener una copia e invitar a tu grupo.",
    confirm: "Pasar a mi cuenta",
  },
  form: {
    createTitle: "Nueva liga",
    editTitle: "Editar liga",
    name: "Nombre de la liga",
    namePlaceholder: "Los de los viernes",
    nameLength: "Usa entre {{min}} y {{max}} caracteres.",
    description: "Descripción (opcional)",
    descriptionPlaceholder: "Dónde y cuándo se juega, reglas de la casa…",
    descriptionLength: "Usa como máximo {{max}} caracteres.",
    submit: "Crear liga",
    restore: "Restaurar una copia",
  },
  invite: {
    action: "Invitar al grupo",
    title: "Invita a tu mesa",
    message: "Tu grupo puede unirse con este código, el enlace o el QR.",
    code: "Código de la liga",
    codeLabel: "Código de la liga: {{code}}",
    qrLabel: "Código QR del enlace de invitación",
    copy: "Copiar enlace",
    copied: "Enlace copiado",
    shareCard: "Enviar tarjeta",
    shareLink: "Compartir enlace",
    shareMessage: "Únete a {{name}} en Palmarés con el código {{code}}: {{link}}",
    regenerate: "Generar otro código",
    regenerateTitle: "¿Generar otro código?",
    regenerateMessage:
      "El código y el enlace actuales dejarán de funcionar. Quienes ya se han unido siguen en la liga.",
    regenerateConfirm: "Cambiar código",
    pendingTitle: "El código está en camino",
    pendingMessage:
      "Aparecerá aquí en cuanto la liga se sincronice. Ya puedes añadir invitados y anotar partidas.",
  },
  join: {
    title: "Únete a una liga",
    message: "Escribe el código de 6 caracteres que te haya dado alguien de la liga.",
    submit: "Unirme a la liga",
    signInTitle: "Te han invitado",
    signInMessage: "Inicia sesión primero para que la liga sepa quién eres.",
    joined: "Ya te has unido. La liga aparecerá cuando el teléfono se sincronice.",
  },
  missing: {
    title: "Esta liga no está en este teléfono",
    message:
      "Puede que se haya eliminado o que ya no formes parte de ella. Para unirte, pide el código a alguien de la liga.",
  },
  unshared: {
    localTitle: "Para compartir necesitas una cuenta",
    readOnlyTitle: "Esta liga es de solo lectura",
  },
  manage: {
    title: "Opciones de la liga",
    leagueSection: "Liga",
    historySection: "Historial",
    audit: "Cambios recientes",
    auditDescription: "Ediciones y borrados de los últimos 30 días",
    import: "Importar partidas",
    importDescription: "Desde BG Stats o una hoja de cálculo",
    export: "Exportar",
    exportDescription: "Una hoja de cálculo o una copia completa",
  },
  leave: {
    action: "Salir de la liga",
    title: "¿Salir de {{name}}?",
    message: "Tus resultados se quedan en su historial y los recuperas si vuelves.",
  },
  delete: {
    action: "Eliminar liga",
    title: "¿Eliminar {{name}}?",
    message:
      "Sus partidas, fotos y temporadas se borran para todo el mundo. No se puede deshacer, así que expórtala antes si quieres una copia.",
  },
  discard: {
    action: "Quitar de este teléfono",
    title: "¿Quitar {{name}} de este teléfono?",
    message: "Se perderá lo que solo esté guardado aquí. Expórtala antes si quieres una copia.",
  },
};
