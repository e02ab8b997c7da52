package app.dawnlatch.blocker.core

import kotlin.test.assertContains
import kotlin.test.assertEquals
import kotlin.test.assertNull

class LeaseTest {
    private val closed = TestPhone(day("closed"))
    private val open = TestPhone(day("open"))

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
        for (state in listOf("pre_checklist", "open", "closed")) {
            with(TestPhone(day(state))) {
                setClock(MIDNIGHT - 1)
                launch(BROKER)
                expect(BROKER, attempts = 0)
                assertContains(cover.words.reason, "clock has changed")
                assertNull(cover.countdown)
                assertEquals(elapsed + 1, timer)
            }
        }
    }

    fun `a snapshot that is missing, cut short or from a newer version covers and does not count`() {
        val whole = open.files.read(SNAPSHOT_FILE)!!
        val newer = whole.substringBeforeLast("\t").replaceFirst("\t2\t", "\t3\t")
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
        listOf(SETTINGS, LAUNCHER, "com.android.vending", BROKER).forEach(::launch)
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

    fun `small corrections to before the lease cover nothing, until they add up`() = with(open) {
        setClock(MIDNIGHT + MINUTE)
        publish(day("open", cursor = 2))
        launch(BROKER)
        setClock(wall - 2 * MINUTE)
        expect(attempts = 0)
        restartService()
        setClock(wall + 2 * MINUTE)
        expect(attempts = 0)
        setClock(wall - 2 * MINUTE)
        expect(BROKER, attempts = 0)
        pass(HOUR)
        expect(BROKER, attempts = 0)
    }

    fun `a move that no service saw still ends the lease`() = with(open) {
        elapsed += DAY
        restartService()
        launch(BROKER)
        assertContains(cover.words.reason, "clock has changed")
    }

    fun `on a full disk it still covers, and a lease that was left stays over`() {
        val disk = MemoryFiles()
        with(TestPhone(day("open"), disk)) {
            disk.full = true
            restartService()
            listOf(RESET, TEN).forEach(::setClock)
            launch(BROKER)
            expect(BROKER, attempts = 0)
            expectLog()
        }
    }
}
