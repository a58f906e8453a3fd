// Confirm each phoneNumber before a release: see docs/releasing.md.
export const HELPLINE_BY_REGION = {
  AR: { name: 'Línea 102', phoneNumber: '102' },
  AT: { name: 'Rat auf Draht', phoneNumber: '147' },
  AU: { name: 'Kids Helpline', phoneNumber: '1800 55 1800' },
  CA: { name: 'Kids Help Phone', phoneNumber: '1-800-668-6868' },
  CH: { name: 'Pro Juventute', phoneNumber: '147' },
  CL: { name: 'Fono Niños', phoneNumber: '147' },
  CO: { name: 'ICBF', phoneNumber: '141' },
  DE: { name: 'Nummer gegen Kummer', phoneNumber: '116 111' },
  ES: { name: 'Fundación ANAR', phoneNumber: '900 20 20 10' },
  GB: { name: 'Childline', phoneNumber: '0800 1111' },
  IE: { name: 'Childline', phoneNumber: '1800 66 66 66' },
  MX: { name: 'Línea de la Vida', phoneNumber: '800 911 2000' },
  US: { name: 'Childhelp', phoneNumber: '1-800-422-4453' },
};
