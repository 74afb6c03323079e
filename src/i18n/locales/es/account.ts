import type { Translations } from '../../messageTypes';

export const accountMessages: Translations['account'] = {
  signIn: 'Iniciar sesión',
  signInDescription: 'Solo para compartir o comprar Pro',
  signedIn: 'Sesión iniciada',
  offline: 'No tienes conexión. Conéctate a internet para continuar.',
  email: {
    title: {
      share: 'Inicia sesión para compartir',
      pro: 'Inicia sesión para obtener Pro',
      account: 'Inicia sesión en Shortroll',
    },
    message:
      'Sin contraseña. Te enviaremos un código de 6 dígitos y crearemos tu cuenta si aún no tienes una.',
    expiredTitle: 'Se cerró tu sesión',
    expiredMessage: 'Vuelve a iniciar sesión para seguir donde lo dejaste.',
    label: 'Correo electrónico',
    placeholder: 'nombre@example.com',
    privacy: 'Quienes votan nunca ven tu correo y no necesitan cuenta.',
    submit: 'Enviar código',
  },
  code: {
    title: 'Revisa tu correo',
    message: 'Enviamos un código a %{email}. Es válido durante %{minutes} minutos.',
    label: 'Código de 6 dígitos',
    resend: 'Enviar otro código',
    resendCountdown: 'Enviar otro código en %{seconds} s',
    resent: 'Código nuevo enviado',
    changeEmail: 'Usar otro correo',
  },
  signOut: {
    label: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'Tus proyectos se quedan en este teléfono y las revisiones siguen abiertas. Los votos nuevos llegarán cuando vuelvas a iniciar sesión.',
    pendingDeletions: {
      one: '%{count} revisión eliminada sigue en la nube. Si cierras sesión ahora, seguirá allí hasta que vuelvas a iniciarla.',
      other:
        '%{count} revisiones eliminadas siguen en la nube. Si cierras sesión ahora, seguirán allí hasta que vuelvas a iniciarla.',
    },
  },
  deletion: {
    deletedTitle: 'Se elimina para siempre',
    retainedTitle: 'Se queda en este teléfono',
    items: {
      account: 'Tu cuenta y tu correo',
      shares: 'Todos los enlaces y códigos de revisión',
      previews: 'Todas las vistas previas subidas',
      feedback: 'Los votos y notas en la nube',
      originals: 'Tus fotos originales',
      projects: 'Tus proyectos y decisiones',
      receivedFeedback: 'Los votos y notas ya recibidos',
    },
    confirmMessage: 'Quienes votan perderán el acceso de inmediato. No se puede deshacer.',
    cloudData: {
      label: 'Eliminar datos de la nube',
      message: 'Elimina todo lo que has subido a Shortroll. Conservas tu cuenta y Pro.',
      confirmTitle: '¿Eliminar tus datos de la nube?',
      done: 'Datos de la nube eliminados',
    },
    account: {
      label: 'Eliminar cuenta',
      message:
        'Elimina tu cuenta y todo lo que has subido. Si compraste Pro, podrás restaurarlo con una cuenta nueva.',
      confirmTitle: '¿Eliminar tu cuenta?',
      done: 'Cuenta eliminada',
    },
  },
};
