/** The fixed text of an agent's website. `{name}` and `{subject}` are replaced at render time. */
export const ENGLISH_SITE_TEXT = {
  locale: 'en_IN',
  skipLink: 'Skip to the enquiry form',
  previewBanner: 'Preview of your draft. Visitors see it once you publish.',
  defaultDesignation: 'Insurance agent',
  tagline: 'Protect the people you love, with someone you can talk to.',
  call: 'Call',
  whatsapp: 'WhatsApp',
  saveContact: 'Save contact',
  whatsappMessage:
    'Hello {name}, I saw your website and would like to know more.',
  whatsappPlanMessage:
    'Hello {name}, I would like to know more about {subject}.',
  navigation: {
    label: 'Sections',
    about: 'About',
    plans: 'Plans',
    enquire: 'Enquire',
    contact: 'Contact',
  },
  about: {
    title: 'About me',
    city: 'Based in',
    languages: 'Languages',
    agentCode: 'Agent code',
  },
  plans: {
    title: 'Plans I can help you with',
    introduction:
      'Ask about any of them. I will explain the benefits and the conditions.',
    ask: 'Ask about this plan',
    types: {
      term: 'Term cover',
      endowment: 'Endowment',
      'money-back': 'Money back',
      'whole-life': 'Whole life',
      child: 'Child',
      pension: 'Pension',
      ulip: 'Unit-linked',
      health: 'Health',
      other: 'Insurance',
    },
  },
  steps: {
    title: 'How we get started',
    items: [
      {
        title: 'We talk',
        body: 'Tell me about your family, your work and what you want to protect.',
      },
      {
        title: 'You compare',
        body: 'I explain the options, their costs and their conditions in plain words.',
      },
      {
        title: 'You decide',
        body: 'Take your time. When you are ready, I help with the paperwork.',
      },
    ],
  },
  enquiry: {
    title: 'Request a call back',
    introduction: 'Leave your number and I will get in touch.',
    name: 'Your name',
    phone: 'Mobile number',
    interest: 'I am interested in',
    consent:
      'I agree that {name} may keep my name and number and contact me about this enquiry.',
    honeypot: 'Leave this field empty',
    submit: 'Send enquiry',
    sentTitle: 'Thank you',
    sentBody: 'Your enquiry has reached {name}.',
    taskTitle: 'Website enquiry: {subject}',
    interests: {
      general: 'General enquiry',
      life: 'Life insurance',
      health: 'Health insurance',
      child: 'Children’s future',
      retirement: 'Retirement',
      service: 'Help with an existing policy',
    },
    errors: {
      name: 'Enter your name, in at most 100 characters.',
      phone: 'Enter a 10-digit mobile number.',
      consent: 'Tick the box so that I may contact you.',
      rateLimit:
        'Too many enquiries were sent just now. Please call or use WhatsApp instead.',
    },
  },
  footer: {
    solicitation: 'Insurance is the subject matter of solicitation.',
    independence:
      'This is an agent’s own page, not the website of an insurer or a fund house. Information is illustrative only; verify it with official sources.',
    credit: 'Made with Pehchaan',
  },
  notFound: {
    title: 'This page is not available',
    body: 'Check the address, or ask the person who gave it to you for a new link.',
  },
};

export type SiteText = typeof ENGLISH_SITE_TEXT;
