import type { Translations } from '../../messageTypes';

export const settingsMessages: Translations['settings'] = {
  pro: 'Shortroll Pro',
  preferencesGroup: 'Preferencias',
  privacyGroup: 'Privacidad',
  version: 'Shortroll %{version}',
  system: 'Sistema',
  systemDescription: 'Sigue el ajuste del teléfono',
  language: 'Idioma',
  appearance: {
    title: 'Apariencia',
    light: 'Claro',
    dark: 'Oscuro',
    system: 'Sistema',
    footnote: 'Las fotos siempre se revisan sobre fondo oscuro, para que destaquen sus colores.',
  },
  privacy: {
    title: 'Qué sale de este teléfono',
    heading: 'Tus originales se quedan aquí',
    introduction: 'No se sube nada hasta que tú lo pides. Sin anuncios ni rastreo.',
    localGroup: 'Se queda en este teléfono',
    uploadGroup: 'Solo sale cuando tú lo decides',
    footnote:
      'En Ajustes puedes eliminar tus datos en la nube: las revisiones que compartiste, con sus vistas previas, votos y notas, y los resultados del análisis en la nube. Tus proyectos se quedan en este teléfono.',
    originals: {
      title: 'Fotos originales',
      message: 'Shortroll nunca sube tus originales, sus nombres de archivo ni sus ubicaciones.',
    },
    decisions: {
      title: 'Tus decisiones y tu historial',
      message:
        'Deslizar y analizar en el teléfono funciona sin conexión. Los demás solo ven tu selección si la publicas, y las sugerencias de IA si las activas.',
    },
    signIn: {
      title: 'Al iniciar sesión',
      message: 'Tu correo, para enviarte un código e identificar tu cuenta.',
    },
    share: {
      title: 'Al compartir',
      message:
        'El título, tus pistas y notas, el tiempo entre tomas y vistas previas de hasta %{longEdge} px sin datos de cámara. Las vistas previas se eliminan al cerrar la revisión o 7 días después de que caduque.',
    },
    join: {
      title: 'Al unirte a una revisión',
      message:
        'El nombre que escribes, tus votos y tus notas. Solo el anfitrión ve tus votos. Todos los participantes ven tus notas.',
    },
    cloudReview: {
      title: 'Al analizar en la nube',
      message:
        'Las mismas vistas previas y el tiempo entre tomas, cuando lo confirmas. Las que se suben para un análisis se eliminan al terminar.',
    },
    pro: {
      title: 'Al desbloquear Pro',
      message:
        'El recibo de la tienda o tu código de acceso. Shortroll nunca ve tus datos de pago.',
    },
  },
  privacyPolicy: 'Política de privacidad',
  support: {
    title: 'Ayuda',
    contact: 'Contactar con soporte',
    report: 'Denunciar una foto o nota',
    reportAction: 'Denunciar',
    contactSubject: 'Soporte de Shortroll',
    reportSubject: 'Denuncia de contenido en Shortroll',
    reportPrompt: 'Cuéntanos de qué foto o nota se trata y cuál es el problema:',
    noMailApp: 'No hay ninguna app de correo configurada. Hemos copiado %{email}.',
  },
  licenses: {
    title: 'Licencias de código abierto',
    introduction:
      'Shortroll está hecho con estos proyectos de código abierto. Gracias a quienes los crean.',
  },
};
