/** The database writes a fixed offset with its sign reversed: Etc/GMT-2 is two hours ahead. */
export const FIXED_OFFSET = /^Etc\/GMT([+-])([1-9]\d?)$/;

/** "New York" for America/New_York, and "UTC+2" for Etc/GMT-2. */
export function zoneCity(zone: string): string {
  const [, sign, hours] = FIXED_OFFSET.exec(zone) ?? [];
  if (hours) return `UTC${sign === '-' ? '+' : '−'}${hours}`;
  return zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** What traders call a zone that the database names after another city. */
export const OTHER_NAMES: Record<string, string> = {
  UTC: 'GMT, Greenwich',
  'Africa/Johannesburg': 'South Africa, Cape Town, Durban, Pretoria',
  'Africa/Lagos': 'Nigeria, Abuja',
  'Africa/Nairobi': 'Kenya',
  'America/Chicago': 'Central Time, CT, CST, CDT, CME, Austin, Dallas, Houston',
  'America/Denver': 'Mountain Time, MT, MST, MDT, Salt Lake City',
  'America/Edmonton': 'Calgary',
  'America/Los_Angeles': 'Pacific Time, PT, PST, PDT, LA, Las Vegas, San Francisco, Seattle',
  'America/New_York': 'Eastern Time, ET, EST, EDT, NYC, New York City, Boston, Miami, Washington',
  'America/Sao_Paulo': 'Brasília, Rio de Janeiro',
  'America/Toronto': 'Montréal, Ottawa',
  'Asia/Dubai': 'UAE, Abu Dhabi',
  'Asia/Ho_Chi_Minh': 'Vietnam, Hanoi, Ho Chi Minh City, Saigon',
  'Asia/Jerusalem': 'Tel Aviv',
  'Asia/Karachi': 'Pakistan, Islamabad, Lahore',
  'Asia/Kolkata': 'India, IST, Bangalore, Bengaluru, Calcutta, Chennai, Mumbai, New Delhi',
  'Asia/Manila': 'Philippines',
  'Asia/Qatar': 'Doha',
  'Asia/Seoul': 'South Korea',
  'Asia/Shanghai': 'China, Beijing, Shenzhen',
  'Asia/Tokyo': 'Japan, JST, Osaka',
  'Australia/Sydney': 'Canberra',
  'Europe/Athens': 'Greece, EET, EEST',
  'Europe/Berlin': 'Germany, Frankfurt, Hamburg, Munich',
  'Europe/Kyiv': 'Ukraine, Kiev',
  'Europe/London': 'United Kingdom, UK, BST, Edinburgh, Manchester',
  'Europe/Madrid': 'Barcelona',
  'Europe/Paris': 'France',
  'Europe/Prague': 'Czechia, CET, CEST, Praha',
  'Europe/Rome': 'Italy, Milan',
  'Europe/Zurich': 'Switzerland, Geneva',
  'Asia/Nicosia': 'Cyprus, Limassol',
  'Pacific/Auckland': 'New Zealand, Wellington',
};
