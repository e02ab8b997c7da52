/** The database writes a fixed offset with its sign reversed: Etc/GMT-2 is two hours ahead. */
export const FIXED_OFFSET = /^Etc\/GMT([+-])([1-9]\d?)$/;

/** "New York" for America/New_York, and "UTC+2" for Etc/GMT-2. */
export function zoneCity(zone: string): string {
  const [, sign, hours] = FIXED_OFFSET.exec(zone) ?? [];
  if (hours) return `UTC${sign === '-' ? '+' : '−'}${hours}`;
  return zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/**
 * What else traders call a zone. A country is here only to put its main zone first, or for another
 * of its names, and an offset only when it is not a whole hour, since those have no fixed zone.
 */
export const OTHER_NAMES: Record<string, string> = {
  UTC: 'GMT, Greenwich, UTC+0, UTC−0',
  'Africa/Abidjan': 'Ivory Coast',
  'Africa/Johannesburg': 'SAST, Cape Town, Durban, Pretoria',
  'Africa/Lagos': 'WAT, Abuja',
  'Africa/Maputo': 'CAT',
  'Africa/Nairobi': 'EAT',
  'America/New_York':
    'Eastern Time, ET, EST, EDT, NYC, New York City, Boston, Miami, Washington, United States, USA, US',
  'America/Chicago':
    'Central Time, CT, CST, CDT, CME, Austin, Dallas, Houston, United States, USA, US',
  'America/Denver': 'Mountain Time, MT, MST, MDT, Salt Lake City, United States, USA, US',
  'America/Los_Angeles':
    'Pacific Time, PT, PST, PDT, LA, Las Vegas, San Francisco, Seattle, United States, USA, US',
  'America/Adak': 'HDT',
  'America/Anchorage': 'Alaska, AKST, AKDT',
  'America/Argentina/Buenos_Aires': 'ART',
  'America/Bogota': 'COT',
  'America/Edmonton': 'Calgary',
  'America/Halifax': 'Atlantic Time, AST, ADT',
  'America/Sao_Paulo': 'Brazil, BRT, Brasília, Rio de Janeiro',
  'America/St_Johns': 'Newfoundland, NST, NDT, UTC−3:30, UTC−2:30',
  'America/Toronto': 'Canada, Montréal, Ottawa',
  'America/Vancouver': 'Canada',
  'Asia/Bangkok': 'ICT',
  'Asia/Dubai': 'UAE, GST, Abu Dhabi',
  'Asia/Ho_Chi_Minh': 'ICT, Hanoi, Ho Chi Minh City, Saigon',
  'Asia/Hong_Kong': 'HKT',
  'Asia/Jakarta': 'WIB',
  'Asia/Jayapura': 'WIT',
  'Asia/Jerusalem': 'IDT, Tel Aviv',
  'Asia/Kabul': 'UTC+4:30',
  'Asia/Karachi': 'PKT, Islamabad, Lahore',
  'Asia/Kathmandu': 'NPT, UTC+5:45',
  'Asia/Kolkata': 'IST, UTC+5:30, Bangalore, Bengaluru, Calcutta, Chennai, Mumbai, New Delhi',
  'Asia/Colombo': 'UTC+5:30',
  'Asia/Kuala_Lumpur': 'Malaysia, MYT',
  'Asia/Makassar': 'WITA, Bali',
  'Asia/Manila': 'PHT',
  'Asia/Nicosia': 'Limassol',
  'Asia/Qatar': 'Doha',
  'Asia/Seoul': 'Korea, KST',
  'Asia/Shanghai': 'Beijing, Shenzhen',
  'Asia/Singapore': 'SGT',
  'Asia/Tashkent': 'Uzbekistan',
  'Asia/Tehran': 'UTC+3:30',
  'Asia/Tokyo': 'JST, Osaka',
  'Asia/Yangon': 'UTC+6:30',
  'Australia/Sydney': 'Australia, AEST, AEDT, Canberra',
  'Australia/Melbourne': 'Australia',
  'Australia/Brisbane': 'Australia, AEST',
  'Australia/Perth': 'Australia, AWST',
  'Australia/Adelaide': 'Australia, ACST, ACDT, UTC+9:30, UTC+10:30',
  'Australia/Darwin': 'ACST, UTC+9:30',
  'Australia/Eucla': 'UTC+8:45',
  'Europe/Amsterdam': 'Holland',
  'Europe/Athens': 'EET, EEST',
  'Europe/Berlin': 'Frankfurt, Hamburg, Munich',
  'Europe/Istanbul': 'Turkey, TRT, Ankara',
  'Europe/Kyiv': 'Ukraine, Kiev',
  'Europe/Lisbon': 'WET, WEST',
  'Europe/London': 'UK, Britain, England, Scotland, Wales, BST, Edinburgh, Manchester',
  'Europe/Madrid': 'Barcelona',
  'Europe/Moscow': 'Russia, MSK',
  'Europe/Prague': 'Czech Republic, CET, CEST, Praha',
  'Europe/Rome': 'Milan',
  'Europe/Zurich': 'Geneva',
  'Pacific/Auckland': 'NZST, NZDT, Wellington',
  'Pacific/Chatham': 'UTC+12:45, UTC+13:45',
  'Pacific/Guam': 'ChST',
  'Pacific/Honolulu': 'Hawaii, HST',
  'Pacific/Marquesas': 'UTC−9:30',
  'Pacific/Pago_Pago': 'SST',
};
