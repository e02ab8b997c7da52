# A fresh install, through the checklist and a loss, to a lock that outlasts a restart.
# It erases the app's data, so it runs on the debug build. Android suspends accessibility services
# while Maestro drives the phone, so the overlay is not here: docs/first-run.md checks it by hand.
appId: app.dawnlatch.debug
name: Lock cycle
env:
  PROTECTED_APP: ${PROTECTED_APP || "Clock"}
---
- launchApp:
    clearState: true

# The default limits, no extra rules, and one protected app.
- tapOn: Set my rules
- assertVisible: Set your limits
- tapOn: Continue
- assertVisible: Build your checklist
- tapOn: Continue
- tapOn: Not now
- scrollUntilVisible:
    element: ${PROTECTED_APP}
- tapOn: ${PROTECTED_APP}
- tapOn: Save

# Only a complete checklist unlocks.
- tapOn: Complete checklist to unlock
- tapOn: 'I know my max trades: 3'
- assertVisible:
    text: Submit and unlock
    enabled: false
- tapOn: I accept the first loss ends the day
- tapOn: Submit and unlock
- assertVisible: Session open

# The first loss closes the session.
- tapOn: Log trade
- tapOn:
    text: Instrument
    below: Instrument
- inputText: EURUSD
- hideKeyboard
- tapOn: Short
- tapOn: Loss
- tapOn: Save and lock
- assertVisible: Done for today

# It stays closed after a restart.
- stopApp
- launchApp
- assertVisible: Done for today
- assertVisible: Your first loss ended the day.*
- assertNotVisible: Complete checklist to unlock
