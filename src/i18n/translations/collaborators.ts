export const collaborators = {
  title: 'Collaborators',
  members: 'Members',
  invited: 'Invited',
  you: '{{name}} (you)',
  invite: 'Invite someone',
  sendInvitation: 'Send invitation',
  inviteHint: 'They do not need an account yet.',
  role: 'Role',
  roleDescriptions: {
    editor: 'Edits the script, cues, charts and score.',
    viewer: 'Reads and exports the book.',
  },
  aloneMessage:
    'Invite your assistants, choreographer and crew. Everyone sees changes as they are made, and keeps the book offline.',
  offline: 'You are offline. Changing collaborators needs a connection.',
  ownerOnly: 'Only the owner can invite people and change roles.',
  invitationSent: 'Invitation sent to {{email}}',
  mailFailed:
    'The invitation is saved, but the e-mail could not be sent. Tell them to open Spikebook, or resend it later.',
  makeRole: { editor: 'Make editor', viewer: 'Make viewer' },
  resend: 'Resend invitation',
  revoke: 'Revoke invitation',
  remove: 'Remove',
  removeTitle: 'Remove {{name}}?',
  removeMessage:
    'The production leaves their devices at the next sync, with any changes that they have not synced.',
  transfer: 'Transfer ownership',
  transferTitle: 'Make {{name}} the owner?',
  transferMessage: 'You become an editor, and only they can hand it back.',
  leave: 'Leave production',
  leaveTitle: 'Leave this production?',
  leaveMessage: 'It is removed from your devices. To come back you will need a new invitation.',
  leavePendingMessage_one:
    '{{count}} change of yours has not synced and will be lost. To come back you will need a new invitation.',
  leavePendingMessage_other:
    '{{count}} changes of yours have not synced and will be lost. To come back you will need a new invitation.',
} as const;
