import type {accounts as english} from '../en/accounts';

export const accounts: typeof english = {
  account: 'Cuenta',
  changeCompany: 'Cambiar de empresa',
  chooseCompany: 'Elige una empresa',
  expired: 'Vuelve a iniciar sesión',
  expiredText: 'Tu trabajo sin enviar sigue en este teléfono y saldrá cuando lo hagas.',
  lostCompany: 'Ya no tienes acceso a esa empresa',
  lostCompanyText: 'Su administrador puede devolvértelo. Tu trabajo sin enviar se conserva.',
  noCompany: 'No estás activo en ninguna empresa',
  noCompanyText:
    'Pide acceso a tu administrador y vuelve a iniciar sesión. Tu trabajo sin enviar se conserva.',
  noServer: 'Ningún servidor de Draybook responde ahí. Revisa la dirección y tu conexión.',
  people: 'Personas y funciones',
  peopleText: 'Invita a tu equipo, en el navegador',
  server: 'Dirección del servidor',
  serverHint: 'La tiene tu administrador. También puedes pegar tu enlace de invitación.',
  signIn: 'Iniciar sesión',
  signInFailed: 'No se pudo iniciar sesión. Revisa tu conexión e inténtalo de nuevo.',
  signInHint: 'Abre la página de acceso de tu empresa',
  signOut: 'Cerrar sesión',
  signOutQuestion: '¿Cerrar sesión en este teléfono?',
  signOutText: 'Necesitarás conexión para volver a entrar.',
  signOutWithItems_one:
    'Queda {{count, number}} elemento sin enviar. Sigue en este teléfono y saldrá cuando vuelvas a entrar.',
  signOutWithItems_other:
    'Quedan {{count, number}} elementos sin enviar. Siguen en este teléfono y saldrán cuando vuelvas a entrar.',
  storageFailed: 'No se puede leer tu trabajo guardado',
  storageFailedText: 'No se ha cambiado nada. Reinténtalo y, si se repite, reinicia el teléfono.',
  tagline: 'Almacén, rutas y furgonetas, con o sin cobertura',
  workStaysWithCompany:
    'El trabajo sin enviar se queda con su empresa y sale cuando vuelvas a abrirla.',
  roles: {
    manager: 'Gerente',
    keeper: 'Almacenero',
    rep: 'Vendedor',
    driver: 'Repartidor',
  },
};
