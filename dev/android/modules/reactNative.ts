import { DISPLAY, type NativeView, sizeOf } from '../runtime/renderer';
import type { ModuleContext } from './context';
import { inert } from './inert';

type Answer = (...values: unknown[]) => void;

interface ReportedException {
  message: string;
  extraData?: { rawStack?: string };
}

export const API_LEVEL = 36;

const metrics = { ...DISPLAY, scale: 2, fontScale: 1 };
const frameOf = (view: NativeView) => [0, 0, sizeOf(view).width, sizeOf(view).height];
const answerNo = (answer: Answer) => answer(false);

export const reactNativeGlobals = {
  RN$Bridgeless: true,
  RN$LegacyInterop_UIManager_getConstants: () => ({
    ViewManagerNames: [],
    LazyViewManagersEnabled: true,
  }),
  RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
  RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
  __nativeComponentRegistry__hasComponent: () => true,
  // An error that is logged reaches ExceptionsManager as well.
  nativeLoggingHook: () => undefined,
};

/** The modules that come with React Native itself. */
export const reactNativeModules = ({ engine, timers, system, report }: ModuleContext) => ({
  ExceptionsManager: inert({
    reportException: ({ message, extraData }: ReportedException) =>
      report(extraData?.rawStack ?? message),
  }),
  NativeMicrotasksCxx: {
    queueMicrotask: (run: () => void) => void Promise.resolve().then(run).catch(report),
  },
  NativeIdleCallbacksCxx: timers.idleCallbacks,
  NativeDOMCxx: inert({
    linkRootNode: () => ({}),
    isConnected: () => true,
    getChildNodes: () => [],
    getBoundingClientRect: frameOf,
    measure: (view: NativeView, answer: Answer) => answer(...frameOf(view), 0, 0),
    measureInWindow: (view: NativeView, answer: Answer) => answer(...frameOf(view)),
    measureLayout: (view: NativeView, _within: NativeView, _fail: Answer, answer: Answer) =>
      answer(...frameOf(view)),
  }),
  // With no answer, each flag keeps its default.
  NativeReactNativeFeatureFlagsCxx: inert(),

  PlatformConstants: inert({
    Version: API_LEVEL,
    uiMode: 'normal',
    reactNativeVersion: { major: 0, minor: 86, patch: 0 },
  }),
  SourceCode: inert({ scriptURL: 'assets://index.android.bundle' }),
  DeviceInfo: inert({ Dimensions: { window: metrics, screen: metrics }, isEdgeToEdge: true }),
  I18nManager: inert({ isRTL: false, localeIdentifier: system.phone.locale }),
  StatusBarManager: inert({ HEIGHT: 24 }),
  Appearance: inert({ getColorScheme: system.phone.colorScheme }),
  AppState: inert({ initialAppState: 'active' }),
  IntentAndroid: engine.promising({
    getInitialURL: () => null,
    openSettings: () => system.phone.openSettings('appInfo'),
  }),
  AccessibilityInfo: inert({
    isReduceMotionEnabled: answerNo,
    isTouchExplorationEnabled: answerNo,
  }),
  DeviceEventManager: { invokeDefaultBackPressHandler: system.phone.goHome },
  BlobModule: inert(),
  HeadlessJsTaskSupport: inert(),
  ImageLoader: inert(),
  NativeAnimatedModule: inert(),
  SoundManager: inert(),
});
