export const TRANSLATIONS = {
  en: {
    languageName: 'English',
    languageMenu: 'Language',
    title: 'Delete your Wonderpip account',
    consequences: [
      'Your email address and all the questions, cards, pictures and audio in your account are erased from our server straight away. This cannot be undone.',
      'Cards already on a phone or tablet stay there until you delete them in the app or remove the app.',
      'Deleting your account does not cancel a subscription. Cancel it in the store where you bought it.',
    ],
    email: 'Email address',
    password: 'Password',
    confirmation: 'I understand that my account will be erased for good.',
    submit: 'Delete my account',
    forgotPassword:
      'Forgotten your password? You can reset it where you sign in to the Wonderpip app, on any device.',
    deletedTitle: 'Your account has been deleted',
    deletedText:
      'Everything in it has been erased from our server. You can close this page.',
    errors: {
      invalid_request:
        'Enter your email address and password, and tick the box.',
      invalid_email:
        'That does not look like an email address. Please check it.',
      invalid_credentials:
        'That email address and password do not match. Nothing was deleted.',
      rate_limited: 'Too many tries. Please wait 15 minutes and try again.',
      other: 'Something went wrong. Please try again in a moment.',
    },
  },
  de: {
    languageName: 'Deutsch',
    languageMenu: 'Sprache',
    title: 'Wonderpip-Konto löschen',
    consequences: [
      'Deine E-Mail-Adresse und alle Fragen, Karten, Bilder und Audiodateien in deinem Konto werden sofort von unserem Server gelöscht. Das lässt sich nicht rückgängig machen.',
      'Karten, die schon auf einem Handy oder Tablet sind, bleiben dort, bis du sie in der App löschst oder die App entfernst.',
      'Ein Abo wird dadurch nicht gekündigt. Kündige es in dem Store, in dem du es gekauft hast.',
    ],
    email: 'E-Mail-Adresse',
    password: 'Passwort',
    confirmation: 'Ich weiß, dass mein Konto endgültig gelöscht wird.',
    submit: 'Mein Konto löschen',
    forgotPassword:
      'Passwort vergessen? Du kannst es bei der Anmeldung in der Wonderpip-App auf jedem Gerät zurücksetzen.',
    deletedTitle: 'Dein Konto wurde gelöscht',
    deletedText:
      'Alle Inhalte wurden von unserem Server entfernt. Du kannst diese Seite schließen.',
    errors: {
      invalid_request:
        'Gib deine E-Mail-Adresse und dein Passwort ein und setze das Häkchen.',
      invalid_email:
        'Das sieht nicht nach einer E-Mail-Adresse aus. Bitte prüfe sie.',
      invalid_credentials:
        'E-Mail-Adresse und Passwort passen nicht zusammen. Es wurde nichts gelöscht.',
      rate_limited:
        'Zu viele Versuche. Bitte warte 15 Minuten und versuche es dann noch einmal.',
      other: 'Etwas ist schiefgegangen. Bitte versuche es gleich noch einmal.',
    },
  },
  es: {
    languageName: 'Español',
    languageMenu: 'Idioma',
    title: 'Elimina tu cuenta de Wonderpip',
    consequences: [
      'Tu correo electrónico y todas las preguntas, tarjetas, imágenes y audios de tu cuenta se borran de nuestro servidor al instante. No se puede deshacer.',
      'Las tarjetas que ya están en un teléfono o una tableta se quedan ahí hasta que las borres en la app o la desinstales.',
      'Eliminar la cuenta no cancela la suscripción. Cancélala en la tienda donde la compraste.',
    ],
    email: 'Correo electrónico',
    password: 'Contraseña',
    confirmation: 'Entiendo que mi cuenta se eliminará para siempre.',
    submit: 'Eliminar mi cuenta',
    forgotPassword:
      '¿Has olvidado la contraseña? Puedes restablecerla al iniciar sesión en la app de Wonderpip, desde cualquier dispositivo.',
    deletedTitle: 'Tu cuenta se ha eliminado',
    deletedText:
      'Todo su contenido se ha borrado de nuestro servidor. Ya puedes cerrar esta página.',
    errors: {
      invalid_request:
        'Escribe tu correo electrónico y tu contraseña, y marca la casilla.',
      invalid_email:
        'Eso no parece un correo electrónico. Revísalo, por favor.',
      invalid_credentials:
        'El correo electrónico y la contraseña no coinciden. No se ha borrado nada.',
      rate_limited:
        'Demasiados intentos. Espera 15 minutos y vuelve a intentarlo.',
      other: 'Algo ha salido mal. Vuelve a intentarlo en un momento.',
    },
  },
};
