import path from 'node:path';
import { checkClasses } from '../../dev/android/checks/classes';
import { checkCodegen } from '../../dev/android/checks/codegen';
import { checkPermissions } from '../../dev/android/checks/permissions';
import { checkResources } from '../../dev/android/checks/resources';
import { checkXml } from '../../dev/android/checks/xml';
import { Project } from '../../dev/android/project';

/** The real checkout, read as if one file had been edited. */
function withFault(ending, from, to) {
  class Faulty extends Project {
    text(file) {
      return file.endsWith(ending) ? super.text(file).replace(from, to) : super.text(file);
    }

    scratch(name) {
      return super.scratch(`test-${name}`);
    }
  }
  return new Faulty(path.resolve(__dirname, '../..'));
}

const MANIFEST = 'app/src/main/AndroidManifest.xml';
const RELEASE = 'app/src/release/AndroidManifest.xml';
const MODULE = 'BlockerModule.kt';

// Each fault: what the check must say, the file, and the edit.
describe.each([
  {
    check: checkXml,
    faults: [
      ['colors.xml is malformed', 'colors.xml', '</color>', ''],
      ['themes.xml is malformed', 'themes.xml', /xmlns:tools=".*?"/, ''],
      ['escape the apostrophe', 'values/strings.xml', 'Dawnlatch', "Dawn's latch"],
    ],
  },
  {
    check: checkResources,
    faults: [
      ['string/app_title', MANIFEST, 'app_name', 'app_title'],
      ['color/paper', 'themes.xml', '@color/canvas', '@color/paper'],
      ['style/AppTheme', 'MainActivity.kt', 'Theme_Dawnlatch', 'AppTheme'],
      ['fonts/Inter-Thin.ttf', 'MainActivity.kt', '"main"', '"fonts/Inter-Thin.ttf"'],
    ],
  },
  {
    check: checkClasses,
    faults: [
      ['app.dawnlatch.BlockerService', MANIFEST, '.blocker.BlockerService', '.BlockerService'],
      ['blocker.LockPackage', 'MainApplication.kt', 'BlockerPackage', 'LockPackage'],
      ['bridge.ReactHost', 'MainApplication.kt', 'react.ReactHost', 'react.bridge.ReactHost'],
    ],
  },
  {
    check: checkPermissions,
    faults: [
      ['.aar asks for android.permission.INTERNET', RELEASE, /.*INTERNET.*/, ''],
      ['permission.CAMERA', 'haptics/android/src/main/AndroidManifest.xml', 'VIBRATE', 'CAMERA'],
    ],
  },
  {
    check: checkCodegen,
    faults: [
      [
        'does not override readLog(Double,Double,Promise)',
        MODULE,
        'override fun readLog',
        'fun readLog',
      ],
      ['overrides status(Promise)', MODULE, 'override fun health', 'override fun status'],
      ['overrides publish(ReadableMap?,Promise)', MODULE, /: ReadableMap,/g, ': ReadableMap?,'],
      ['No Kotlin class extends', 'package.json', 'app.dawnlatch.specs', 'app.dawnlatch.spec'],
    ],
  },
])('$check.name', ({ check, faults }) => {
  test.each(faults)('reports "%s"', (message, file, from, to) => {
    expect(check(withFault(file, from, to))).toContainEqual(expect.stringContaining(message));
  });
});
