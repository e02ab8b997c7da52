import type { HelpPoint } from '@/components/HelpPoints';

export const KEEPING_IT_ON: HelpPoint[] = [
  {
    icon: 'toggle-switch-off-outline',
    title: 'If its switch is greyed out',
    text: 'Android 13 and later restrict an app that was installed from a file. In App info, open the menu and choose “Allow restricted settings”. Advanced Protection can also refuse the blocker.',
  },
  {
    icon: 'battery-alert-variant-outline',
    title: 'If it keeps stopping',
    text: 'Battery savers stop services. In App info, set Dawnlatch’s battery use to Unrestricted, and allow autostart if your phone offers it.',
  },
  {
    icon: 'close-octagon-outline',
    title: 'If it switches itself off',
    text: 'Force stop switches it off, and so does clearing Recents on some Xiaomi phones. Switch it on again, and lock Dawnlatch in Recents if your phone offers that.',
  },
  {
    icon: 'download-outline',
    title: 'If an update will not install',
    text: 'Play Protect can refuse a file that came by mail or chat. Install from Google Play, or from a computer. Do not uninstall first: that erases your journal.',
  },
  {
    icon: 'bank-outline',
    title: 'If a bank app objects',
    text: 'Some will not run beside any accessibility service. Switch the blocker off only while your apps are unlocked. Doing so ends your streak once your session has closed, and in strict mode during any lock.',
  },
];

export const AFTER_A_FAILED_TEST: HelpPoint[] = [
  {
    icon: 'restart',
    title: 'Restart the blocker',
    text: 'At a time when your apps are unlocked, switch Dawnlatch off and on in accessibility settings. Or restart your phone.',
  },
  {
    icon: 'battery-alert-variant-outline',
    title: 'Let it run',
    text: 'In App info, set Dawnlatch’s battery use to Unrestricted.',
  },
  {
    icon: 'stethoscope',
    title: 'Ask for help',
    text: 'In Settings, open Blocker and share its Diagnostics.',
  },
];

export const LIMITS_OF_THE_LOCK: HelpPoint[] = [
  {
    icon: 'notebook-outline',
    title: 'Trades that you do not log',
    text: 'Dawnlatch has no link to your broker. Only the trades that you log or import count towards your limits.',
  },
  {
    icon: 'monitor',
    title: 'Trading somewhere else',
    text: 'It locks only the apps that you chose, and only on this phone.',
  },
  {
    icon: 'widgets-outline',
    title: 'Notifications and widgets',
    text: 'It covers an app’s own screens. Buttons in its notifications and widgets still work.',
  },
  {
    icon: 'power',
    title: 'Switching it off',
    text: 'It is your phone. You can always switch the service off, clear Dawnlatch’s storage or uninstall it.',
  },
  {
    icon: 'clock-outline',
    title: 'Setting the clock forward',
    text: 'That starts a new day, unless strict mode is on. Even then, it can skip a day off that has not begun.',
  },
];

export const WAYS_TO_A_POSITION: HelpPoint[] = [
  {
    icon: 'monitor',
    title: 'Use the web or a computer',
    text: 'Sign in to your broker’s website or desktop platform, and close the position or set its stop there.',
  },
  {
    icon: 'key-outline',
    title: 'If signing in needs the locked app',
    text: 'Look for another way to confirm, such as a text message or a backup code.',
  },
  {
    icon: 'phone-outline',
    title: 'Call your broker',
    text: 'A trade desk, or your prop firm’s support, can often close a position for you. Have your account number ready.',
  },
];
