import type { Translations } from '../../messageTypes';

export const commonMessages: Translations['common'] = {
  back: 'Atrás',
  close: 'Cerrar',
  cancel: 'Cancelar',
  done: 'Listo',
  save: 'Guardar',
  delete: 'Eliminar',
  undo: 'Deshacer',
  retry: 'Reintentar',
  keep: 'Conservar',
  skip: 'Omitir',
  loading: 'Cargando',
  photoCount: { one: '%{count} foto', other: '%{count} fotos' },
  tabs: {
    projects: 'Proyectos',
    history: 'Historial',
    settings: 'Ajustes',
    newProject: 'Nuevo proyecto',
  },
  today: 'Hoy',
  yesterday: 'Ayer',
  justNow: 'ahora mismo',
  timeAgo: {
    minutes: { one: 'hace %{count} min', other: 'hace %{count} min' },
    hours: { one: 'hace %{count} hora', other: 'hace %{count} horas' },
    days: { one: 'hace %{count} día', other: 'hace %{count} días' },
  },
  timeUntil: {
    minutes: { one: 'en %{count} minuto', other: 'en %{count} minutos' },
    hours: { one: 'en %{count} hora', other: 'en %{count} horas' },
    days: { one: 'en %{count} día', other: 'en %{count} días' },
  },
  duration: {
    seconds: { one: '%{count} segundo', other: '%{count} segundos' },
    minutes: { one: '%{count} minuto', other: '%{count} minutos' },
    hours: { one: '%{count} hora', other: '%{count} horas' },
    days: { one: '%{count} día', other: '%{count} días' },
  },
  originalsStay: 'Tus originales se quedan en este teléfono',
  discardChanges: {
    title: '¿Descartar los cambios?',
    message: 'Aún no se han guardado.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
};
