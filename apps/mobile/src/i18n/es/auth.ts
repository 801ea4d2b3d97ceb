import type { Translation } from "../types";

export const auth: Translation<"auth"> = {
  welcome: {
    tagline: "Cada noche de juegos,\npara la historia.",
    signIn: "Entrar con tu correo",
    continueLocally: "Continuar sin cuenta",
    tools: "Reloj, dados y turnos",
  },
  email: {
    title: "Iniciar sesión",
    message:
      "Te enviaremos un código de 6 cifras por correo. No hay contraseña y, si es tu primera vez, te creamos la cuenta.",
    expired:
      "Tu sesión ha caducado. Vuelve a entrar para seguir sincronizando. Tus partidas están a salvo en este teléfono.",
    label: "Correo electrónico",
    placeholder: "tu@example.com",
    submit: "Enviar código",
  },
  code: {
    title: "Revisa tu correo",
    message: "Hemos enviado un código a {{email}}. Es válido durante 10 minutos.",
    label: "Código de 6 cifras",
    submit: "Entrar",
    resend: "Enviar otro código",
    resent: "Te hemos enviado otro código.",
    changeEmail: "Cambiar correo",
  },
  name: {
    title: "¿Cómo te llaman en la mesa?",
    message: "Tus ligas verán este nombre. Puedes cambiarlo en Ajustes.",
  },
};
