const TEMPLATES = {
  en: ({ code, lifetimeMinutes }) => ({
    subject: 'Your Wonderpip code',
    paragraphs: [
      'Hello,',
      'Type this code into the Wonderpip app to choose a new password:',
      code,
      `It works once, within ${lifetimeMinutes} minutes.`,
      'If you did not ask for it, you can ignore this email. Your password stays the same.',
    ],
  }),
  de: ({ code, lifetimeMinutes }) => ({
    subject: 'Dein Wonderpip-Code',
    paragraphs: [
      'Hallo,',
      'gib diesen Code in der Wonderpip-App ein, um ein neues Passwort festzulegen:',
      code,
      `Er gilt ${lifetimeMinutes} Minuten lang und funktioniert nur einmal.`,
      'Falls du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren. Dein Passwort bleibt unverändert.',
    ],
  }),
  es: ({ code, lifetimeMinutes }) => ({
    subject: 'Tu código de Wonderpip',
    paragraphs: [
      'Hola:',
      'Escribe este código en la app de Wonderpip para elegir una contraseña nueva:',
      code,
      `Solo sirve una vez y caduca en ${lifetimeMinutes} minutos.`,
      'Si no lo has pedido, puedes ignorar este correo. Tu contraseña no cambiará.',
    ],
  }),
};

export function createPasswordResetMessage(language, values) {
  const { subject, paragraphs } = TEMPLATES[language](values);
  return { subject, text: paragraphs.join('\n\n') };
}
