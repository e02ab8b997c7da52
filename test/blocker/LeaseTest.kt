package app.dawnlatch.blocker.core

import kotlin.test.assertContains
import kotlin.test.assertEquals
import kotlin.test.assertNull

class LeaseTest {
    private val closed = TestPhone(day("closed"))
    private val open = TestPhone(day("open"))
    private val TestPhone.lock get() = covers.single().lock

    fun `open holds from its first millisecond to its last`() {
        for ((time, coverCount) in listOf(MIDNIGHT - 1 to 1, MIDNIGHT to 0, RESET - 1 to 0, RESET to 1)) {
            with(TestPhone(day("open"))) {
                launch(BROKER)
                setClock(time)
                assertEquals(coverCount, covers.size, "At $time")
                assertEquals(0, logged(LogKind.ATTEMPT).size)
            }
        }
    }

    fun `a lease that the clock has left stays over, until the app has read the log`() {
        val waysOut = listOf<TestPhone.() -> Unit>({ pass(DAY) }, { setClock(RESET) }, { setClock(MIDNIGHT - 1) })
        for (leave in waysOut) {
            with(TestPhone(day("open"))) {
                leave()
                setClock(MIDNIGHT + 11 * HOUR)
                launch(BROKER)
                expect(BROKER, attempts = 0)
                restartService()
                expect(BROKER, attempts = 0)
                publish(day("open", cursor = files.logEntries().last().number.toInt()))
                expect(attempts = 0)
            }
        }
    }

    fun `a clock before the interval covers and does not count`() {
        for (state in DayState.entries) {
            with(TestPhone(day(state.id))) {
                setClock(MIDNIGHT - 1)
                launch(BROKER)
                expect(BROKER, attempts = 0)
                assertNull(lock.countdown)
                assertEquals(elapsed + 1, timer)
            }
        }
    }

    fun `a snapshot that is missing, cut short or from a newer version covers and does not count`() {
        val whole = open.files.read(SNAPSHOT_FILE)!!
        val newer = whole.substringBeforeLast("\t").replaceFirst("\t1\t", "\t2\t")
        for (text in listOf(null, "", whole.dropLast(1), "$newer\t${crc32(newer)}")) {
            for (restarted in listOf(false, true)) {
                with(TestPhone(day("open"))) {
                    if (text == null) files.delete(SNAPSHOT_FILE) else files.replace(SNAPSHOT_FILE, text)
                    if (restarted) restartService()
                    launch(BROKER)
                    expect(BROKER, attempts = 0)
                }
            }
        }
    }

    fun `with both files gone, the list in memory stays locked`() = with(open) {
        files.delete(SNAPSHOT_FILE)
        files.delete(PACKAGES_FILE)
        launch(BROKER)
        expect(BROKER, attempts = 0)
    }

    fun `the files alone keep the lock through a kill, a reboot and a reinstall`() = with(closed) {
        restartService()
        launch(BROKER)
        expect(BROKER, attempts = 1)
        launch(LAUNCHER)
        guard.disconnect(stillEnabled = true)
        boot++
        elapsed = 0
        restartService()
        launch(BROKER)
        expect(BROKER, attempts = 2)
        listOf(SETTINGS, "com.android.vending", BROKER).forEach(::launch)
        expect(BROKER, attempts = 3)
    }

    fun `nothing is locked before onboarding`() = with(TestPhone(published = null)) {
        launch(BROKER)
        expect(attempts = 0)
    }

    fun `an empty list locks nothing, with or without its snapshot`() = with(closed) {
        mailbox.publish(day("pre_checklist", emptyList()))
        files.delete(SNAPSHOT_FILE)
        launch(BROKER)
        expect(attempts = 0)
        publish(day("closed", emptyList()))
        launch(CHARTS)
        expect(attempts = 0)
    }

    fun `a lock whose broadcast was lost still locks, new apps too`() = with(open) {
        mailbox.publish(day("closed"))
        launch(BROKER)
        expect(BROKER, attempts = 1)
        mailbox.publish(day("closed", listOf(BROKER, NOTES)))
        launch(NOTES)
        expect(NOTES, attempts = 2)
    }

    fun `an unlock whose broadcast was lost costs no attempt`() = with(closed) {
        mailbox.publish(day("open"))
        launch(BROKER)
        expect(attempts = 0)
    }

    fun `past a closed day the reason becomes the checklist, and the countdown follows the resets`() = with(closed) {
        launch(BROKER)
        assertEquals(LOSS, lock.reason)
        assertEquals(Countdown("New day in", MIDNIGHT + 9 * HOUR, RESET), lock.countdown)
        pass(RESET - wall)
        assertContains(lock.reason, "checklist")
        assertEquals(Countdown("Day resets in", RESET, RESET + DAY), lock.countdown)
        pass(DAY)
        assertEquals(Countdown("Day resets in", RESET + DAY, RESET + 2 * DAY), lock.countdown)
        pass(40 * DAY)
        assertNull(lock.countdown)
        expect(BROKER, attempts = 1)
        launch(CHARTS)
        expect(CHARTS, attempts = 2)
    }

    fun `before the checklist it says what unlocks, and counts`() = with(TestPhone(day("pre_checklist"))) {
        launch(BROKER)
        expect(BROKER, attempts = 1)
        assertEquals("Complete your morning checklist to unlock it.", lock.reason)
        assertEquals(Countdown("Day resets in", MIDNIGHT, RESET), lock.countdown)
    }
}
