export default {
  title: 'Account',
  name: 'Your name',
  email: 'E-mail address',
  emailHint:
    'Only a label for the people you share a network with. No mail is sent.',
  saved: 'Saved.',
  server: 'Server',
  signOut: 'Sign out',
  key: {
    title: 'Account key',
    row: 'Save it, or sign in on another phone',
    intro:
      'This key is the only way back into your account if you lose this phone. Keep it in a password manager. Anyone who has it can sign in as you.',
    caption: 'Scan this from the sign-in screen of another phone.',
    text: 'Home Wi-Fi account key for {{server}}: {{key}}',
    missing: 'This phone does not have your key',
    missingHint: 'Replace it to get a new one.',
    replace: 'Replace the key',
    replaceTitle: 'Replace your account key?',
    replaceMessage:
      'The old key stops working, and your other phones and browsers are signed out.',
    replaceConfirm: 'Replace',
    replaced: 'This is your new key. Save it in place of the old one.'
  },
  remove: {
    label: 'Delete account',
    title: 'Delete your account?',
    message: 'This cannot be undone.',
    owned:
      'This also deletes the networks that you own: {{networks}}. Their points are reset and their Wi-Fi goes off. This cannot be undone.',
    confirm: 'Delete'
  }
}
