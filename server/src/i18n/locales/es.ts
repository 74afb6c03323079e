import type { en } from './en';

export const es: typeof en = {
  emailSubject: '%{code} es tu código de Shortroll',
  emailHeading: 'Tu código para iniciar sesión',
  emailInstruction: 'Escribe este código en Shortroll para iniciar sesión.',
  emailLifetime: 'Sirve una sola vez, durante %{minutes} minutos.',
  emailFooter: '¿No pediste un código? Puedes ignorar este correo. Nadie puede entrar sin él.',

  invitation: 'Te invitan a elegir las mejores fotos',
  photoCount: { one: '%{count} foto', other: '%{count} fotos' },
  closingTime: 'Se cierra %{relativeTime}',
  openApp: 'Abrir en Shortroll',
  codeInstruction: 'O escribe este código en la app',
  installApp: '¿Aún no tienes la app?',
  privacy: 'No necesitas una cuenta. Las fotos solo se ven en la app.',
  closedHeading: 'Esta revisión está cerrada',
  closedText: 'Pide a quien te invitó que la abra de nuevo.',
  unknownHeading: 'Este enlace no funciona',
  unknownText: 'Puede estar incompleto o haber cambiado. Pide uno nuevo a quien te invitó.',
};
