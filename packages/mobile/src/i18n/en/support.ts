export const support = {
  send: 'Send',
  help: {
    title: 'Help',
    search: 'Search help',
    allTopics: 'All',
    emptyTitle: 'No answer found',
    emptyMessage: 'Try fewer words.',
  },
  contact: {
    title: 'Contact us',
    call: 'Call customer service',
    email: 'Email for our reply',
    subject: 'Subject',
    message: 'Message',
    placeholder: 'How can we help?',
  },
  attachment: {
    label: 'Attachment (optional)',
    hint: 'One photo or PDF, up to 10 MB.',
    sources: { camera: 'Camera', photo_library: 'Photos', document: 'PDF' },
    photo: 'Photo attached',
    pdf: 'PDF attached',
    remove: 'Remove the attachment',
    pickFailed:
      'This file could not be attached. Check Voielà’s permissions in your phone’s settings.',
  },
  dispute: {
    action: 'Dispute this charge',
    title: 'Dispute a charge',
    section: 'Your dispute',
    subject: {
      toll: 'Disputed toll charge',
      parking: 'Disputed parking charge',
    },
    placeholder: 'Tell us what looks wrong.',
  },
  tickets: {
    title: 'My requests',
    create: 'New request',
    emptyTitle: 'No requests',
    emptyMessage:
      'Your messages to customer service will appear here, with their reference.',
  },
  ticket: {
    titles: {
      sent: 'Request sent',
      sending: 'Your request',
      failed: 'Sending failed',
    },
    states: {
      sent: 'Sent',
      sending: 'Sending',
      failed: 'Failed, open to retry',
    },
    reference: 'Reference',
    replyNotice: 'Customer service replies by email, to {{email}}.',
    sendingNotice: 'You can leave this screen while it is sent.',
    failedNotice: '{{reason}} Your request stays on this phone.',
    discardTitle: 'Delete this request?',
    discardMessage: 'Its text and attachment will be removed from this phone.',
  },
  suggestion: {
    title: 'Have an idea?',
    intro: 'Tell us what you miss, or what Voielà could do better.',
    label: 'Your suggestion',
    hint: 'If you need a reply, use “Contact us”.',
    sent: 'Thank you, your suggestion has been sent.',
  },
};

export const supportErrors = {
  attachment_too_large: 'This file is over 10 MB. Choose a smaller one.',
  unsupported_attachment:
    'The attachment was not a readable photo or PDF. Replace or remove it, then retry.',
};
