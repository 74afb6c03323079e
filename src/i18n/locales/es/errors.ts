import type { Translations } from '../../messageTypes';

export const errorsMessages: Translations['errors'] = {
  unknown: 'Algo salió mal. Inténtalo de nuevo.',
  loadFailedTitle: 'No se pudo cargar',
  noConnectionTitle: 'Sin conexión',
  startup: {
    title: 'Shortroll no pudo iniciarse',
    message:
      'Tus fotos están a salvo. Comprueba que el teléfono tiene espacio libre e inténtalo de nuevo.',
  },
  render: {
    title: 'Algo salió mal',
    message:
      'Tus fotos y decisiones están a salvo. Inténtalo de nuevo, o cierra Shortroll y vuelve a abrirlo.',
  },
  notFound: {
    title: 'Esta página no existe',
    message:
      'Puede que el enlace esté incompleto. Si alguien te invitó, puedes unirte con su código.',
    openProjects: 'Ir a Proyectos',
    enterCode: 'Introducir un código',
  },
  input: {
    required: 'Esto no puede quedar vacío.',
    too_long: 'Usa %{maxLength} caracteres como máximo.',
    invalid_characters: 'Contiene un carácter que no se puede guardar. Escríbelo de nuevo.',
    invalid_email: 'Escribe un correo como nombre@example.com.',
    invalid_code: 'El código no parece completo. Revísalo e inténtalo de nuevo.',
    out_of_range: 'Ese número es demasiado alto o demasiado bajo.',
  },
  preview: {
    permission_denied:
      'Shortroll no puede abrir tus fotos. Permite el acceso en los ajustes del teléfono.',
    out_of_space: 'El teléfono no tiene espacio. Libera un poco e inténtalo de nuevo.',
  },
  api: {
    network_error: 'No se puede conectar con Shortroll. Revisa tu conexión e inténtalo de nuevo.',
    timeout: 'Tardó demasiado. Revisa tu conexión e inténtalo de nuevo.',
    unexpected_response:
      'Recibimos una respuesta inesperada. Si esta red wifi pide iniciar sesión, hazlo e inténtalo de nuevo.',
    invalid_request: 'No se pudo enviar. Revisa lo que escribiste o actualiza la app.',
    unauthorized: 'Se cerró tu sesión. Vuelve a iniciarla para continuar.',
    forbidden: 'No tienes permiso para hacer eso en esta revisión.',
    not_found: 'No lo encontramos. Puede que se haya eliminado.',
    conflict: 'Algo cambió mientras tanto. Vuelve atrás e inténtalo de nuevo.',
    payload_too_large: 'Es demasiado para un solo envío. Prueba con menos fotos.',
    rate_limited: 'Demasiados intentos. Espera unos minutos e inténtalo de nuevo.',
    internal_error: 'Algo falló por nuestra parte. Inténtalo de nuevo en un momento.',
    database_unavailable: 'Shortroll no está disponible ahora. Inténtalo de nuevo en un momento.',
    storage_unavailable:
      'Las vistas previas no están disponibles ahora. Inténtalo de nuevo en un momento.',
    mail_unavailable:
      'No pudimos enviar el correo. Revisa la dirección e inténtalo de nuevo en un momento.',
    invalid_sign_in_code: 'El código no es correcto. Revisa el último correo e inténtalo de nuevo.',
    sign_in_code_expired: 'El código caducó. Pide uno nuevo.',
    too_many_attempts: 'Demasiados intentos. Espera un poco y pide un código nuevo.',
    closed: 'Esta revisión está cerrada. Pide al anfitrión que la reabra.',
    invitation_not_found:
      'No encontramos esa revisión. Revisa el código o pide un enlace nuevo al anfitrión.',
    review_full: 'Esta revisión está llena. Pide al anfitrión que te haga sitio.',
    join_rate_limited:
      'Demasiados códigos incorrectos. Usa el enlace de invitación o inténtalo más tarde.',
    preview_not_jpeg: 'Una vista previa tenía un formato no válido. Inténtalo de nuevo.',
    preview_too_large: 'Una vista previa era demasiado grande. Inténtalo sin esa foto.',
    preview_corrupt: 'Una vista previa llegó dañada. Inténtalo de nuevo.',
    previews_missing: 'Aún faltan vistas previas. Reanuda la subida para terminar.',
    storage_quota_exceeded:
      'Tu espacio en la nube está lleno. Cierra una revisión antigua para liberar espacio.',
    note_limit_reached: 'Alcanzaste el límite de notas de esta revisión.',
    pro_required: 'Esto requiere Shortroll Pro.',
    invalid_access_code: 'Ese código de acceso no es válido. Revísalo e inténtalo de nuevo.',
    code_limit_reached: 'Límite del código alcanzado. No puede desbloquear más teléfonos.',
    invalid_receipt: 'No pudimos confirmar la compra con la tienda. Prueba a restaurarla.',
    receipt_refunded: 'Esta compra se reembolsó y ya no desbloquea Pro.',
    receipt_pending: 'Tu pago sigue pendiente. Pro se activará cuando se complete.',
    receipt_already_used:
      'Esta compra pertenece a otra cuenta. Inicia sesión con el correo que usaste al comprar.',
    purchases_unavailable:
      'Ahora no podemos confirmar compras. Si ya pagaste, restaura la compra más tarde.',
    ai_quota_exceeded:
      'Alcanzaste el límite diario del análisis en la nube. Vuelve mañana o usa el análisis en el teléfono.',
  },
};
