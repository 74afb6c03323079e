import type { Translations } from '../../messageTypes';

export const proMessages: Translations['pro'] = {
  accessCode: 'Código de acceso',
  row: {
    offerDescription: 'IA en la nube, exportación e historial',
    holderDescription: 'Mira tu código de acceso',
    active: 'Activo',
  },
  signOutNotice: 'Tu compra de Pro pertenece a esta cuenta. Vuelve cuando inicias sesión de nuevo.',
  locked: {
    unlock: 'Desbloquear con Pro',
    footnote: 'Paga una vez o canjea un código',
  },
  features: {
    cloudAi: {
      name: 'Análisis con IA en la nube',
      summary: 'Ojos cerrados, caras borrosas, mejor toma',
      location: 'En el análisis con IA de un proyecto',
      continue: 'Ir al análisis con IA',
    },
    export: {
      name: 'Exportar álbum, CSV y ZIP',
      summary: 'Tus fotos conservadas, a máxima calidad',
      location: 'En Exportar, dentro de un proyecto',
      lockedTitle: 'Lleva tu selección a donde quieras',
      lockedMessage:
        'Guarda las fotos que conservaste como álbum, como hoja de cálculo con los votos o como ZIP de los originales.',
      continue: 'Ir a Exportar',
    },
    history: {
      name: 'Historial de revisión',
      summary: 'Cada decisión y voto, día a día',
      location: 'En la pestaña Historial',
      lockedTitle: 'Mira cómo tomó forma',
      lockedMessage:
        'Cada decisión, voto, análisis con IA y exportación, día a día. Lo que has hecho hasta ahora ya está guardado.',
      continue: 'Ir al Historial',
    },
  },
  plans: {
    free: 'Gratis',
    pro: 'Pro',
    review: 'Revisar y votar en grupo',
    deviceHints: 'Pistas en el teléfono',
    inBoth: 'Incluido gratis y en Pro',
    proOnly: 'Solo en Pro',
  },
  offer: {
    title: 'De la selección\nal álbum terminado',
    message: 'Paga una vez y compártelo con %{phoneCount} teléfonos más.',
    buy: 'Comprar Pro',
    buyForPrice: 'Comprar Pro · %{price}',
    confirmPurchase: 'Terminar de desbloquear',
    restore: 'Restaurar',
    running: {
      purchase: 'Completando la compra…',
      restore: 'Buscando tu compra…',
    },
    signedOutFootnote: 'Sin suscripción. Para comprar, inicia sesión con tu correo.',
    signedInFootnote: 'Sin suscripción. Pro se añade a %{email}.',
  },
  notices: {
    offline: {
      title: 'No tienes conexión',
      message: 'Conéctate para comprar Pro o canjear un código.',
    },
    storeUnavailable: {
      title: 'Las compras no están disponibles',
      message: 'Inténtalo más tarde o canjea un código.',
    },
    pending: {
      title: 'Esperando aprobación',
      message: 'Pro se desbloquea cuando se complete el pago.',
    },
    unconfirmed: {
      title: 'Pago recibido',
      message:
        'Aún no pudimos desbloquear Pro y seguiremos intentándolo. No se te cobrará de nuevo.',
    },
    cancelled: {
      title: 'Compra cancelada',
      message: 'No se te ha cobrado nada.',
    },
    refused: {
      title: 'La tienda rechazó el pago',
      message: 'Revisa tu método de pago e inténtalo de nuevo.',
    },
    nothingToRestore: {
      title: 'No hay nada que restaurar',
      message: 'Usa la cuenta de la tienda o el correo de la compra.',
    },
  },
  success: {
    title: 'Pro está desbloqueado',
    message: 'Ya está listo en todos tus proyectos.',
    showCode: 'Ver mi código de acceso',
  },
  holder: {
    title: 'Tienes Pro',
    source: {
      purchase: 'Funciona en cada teléfono donde inicies sesión.',
      code: 'Desbloqueado en este teléfono con un código de acceso.',
    },
    copyCode: 'Copiar el código de acceso %{code}',
    codeCopied: 'Código de acceso copiado',
    usesLeft: {
      one: 'Usos restantes: %{remainingCount} de %{count}',
      other: 'Usos restantes: %{remainingCount} de %{count}',
    },
    codeExplanation:
      'Cada uso desbloquea Pro para siempre en un teléfono más. No hace falta una cuenta.',
    codeUsedUp:
      'Este código no puede desbloquear más teléfonos. Quienes lo canjearon conservan Pro.',
    offline:
      'No tienes conexión. Pro sigue funcionando, pero los usos restantes pueden haber cambiado.',
    shareCode: 'Compartir mi código',
    shareMessage:
      'Este es mi código de acceso a Shortroll Pro:\n\n%{code}\n\nEn Shortroll, abre Ajustes > Shortroll Pro > Canjear código y pega este mensaje.',
  },
  redeem: {
    label: 'Canjear código',
    title: 'Canjea un código de acceso',
    message:
      'Desbloquea Pro en este teléfono con un código que te hayan compartido. No necesitas una cuenta.',
    placeholder: '%{length} caracteres',
    clear: 'Borrar código',
    paste: 'Pegar',
    pasteHint: 'Puedes pegar el mensaje completo. Encontraremos el código.',
    nothingToPaste: 'No hay ningún código en el portapapeles. Cópialo primero.',
    submit: 'Desbloquear Pro',
    limitTitle: 'Límite del código alcanzado',
    limitMessage:
      'Este código no puede desbloquear más teléfonos. Pide otro código o vuelve para comprar Pro.',
  },
};
