const es = {
  title: 'Morocota está bloqueada',
  hint: {
    faceId: 'Usa Face ID o el código de tu teléfono.',
    touchId: 'Usa Touch ID o el código de tu teléfono.',
    // Android 10 and older have no passcode fallback.
    biometrics: 'Usa tu huella o tu rostro.',
  },
  unlock: 'Desbloquear',
  prompt: {
    unlock: 'Desbloquear Morocota',
    enable: 'Activar el bloqueo',
    disable: 'Desactivar el bloqueo',
  },
  error: {
    failed: 'No pudimos confirmar que eres tú. Intenta de nuevo.',
    unavailable:
      'Este teléfono ya no puede confirmar que eres tú. Cierra la sesión y entra de nuevo con tu correo.',
    notEnrolled:
      'Primero configura tu huella o tu rostro en los ajustes del teléfono.',
  },
  signOut: {
    open: 'Entrar con mi correo',
    title: '¿Entrar con tu correo?',
    message:
      'Cerraremos la sesión y se desactivará el bloqueo. Para volver necesitas internet y un código que llega a tu correo. Tus cobros no se pierden.',
    confirm: 'Cerrar sesión',
  },
  setting: {
    faceId: 'Bloqueo con Face ID',
    touchId: 'Bloqueo con Touch ID',
    biometrics: 'Bloqueo biométrico',
  },
  enabled: 'Bloqueo activado',
  disabled: 'Bloqueo desactivado',
  autoDisabled: {
    title: 'Desactivamos el bloqueo',
    message:
      'Morocota ya no puede usar tu huella ni tu rostro en este teléfono. Revísalo en los ajustes y vuelve a activar el bloqueo en Perfil.',
    close: 'Entendido',
  },
};

const en: typeof es = {
  title: 'Morocota is locked',
  hint: {
    faceId: 'Use Face ID or your passcode.',
    touchId: 'Use Touch ID or your passcode.',
    biometrics: 'Use your fingerprint or face.',
  },
  unlock: 'Unlock',
  prompt: {
    unlock: 'Unlock Morocota',
    enable: 'Turn on the lock',
    disable: 'Turn off the lock',
  },
  error: {
    failed: "We couldn't confirm it's you. Try again.",
    unavailable:
      "This phone can no longer confirm it's you. Sign out and sign in again with your e-mail.",
    notEnrolled:
      "First set up your fingerprint or face in the phone's settings.",
  },
  signOut: {
    open: 'Sign in with my e-mail',
    title: 'Sign in with your e-mail?',
    message:
      "We'll sign you out and turn off the lock. To come back you need internet and a code sent to your e-mail. Your requests are not lost.",
    confirm: 'Sign out',
  },
  setting: {
    faceId: 'Face ID lock',
    touchId: 'Touch ID lock',
    biometrics: 'Biometric lock',
  },
  enabled: 'Lock turned on',
  disabled: 'Lock turned off',
  autoDisabled: {
    title: 'We turned off the lock',
    message:
      'Morocota can no longer use your fingerprint or face on this phone. Check the settings, then turn the lock on again in Profile.',
    close: 'Got it',
  },
};

export default { es, en };
