package app.dawnlatch.blocker.core

import kotlin.test.assertContains
import kotlin.test.assertEquals

class TimelineTest {
    private val paused = TestPhone(day("open").startingWith(pause(TEN, TEN + 15 * MINUTE)))

    private fun TestPhone.expectChangeIn(duration: Long) {
        val before = covers.size
        pass(duration - 1)
        assertEquals(before, covers.size, "A millisecond early")
        pass(1)
        assertEquals(1 - before, covers.size, "On time")
    }

    fun `a pause covers with no attempt, and its end is a visit`() = with(paused) {
        launch(BROKER)
        assertEquals("Step away for a bit", cover.words.title)
        expectChangeIn(15 * MINUTE)
        expectLog("covered", "visit")
    }

    fun `moving the clock moves neither the end of a pause nor its countdown`() = with(paused) {
        launch(BROKER)
        for (hours in listOf(3, -5)) {
            pass(5 * MINUTE)
            setClock(wall + hours * HOUR)
        }
        assertEquals("00:05:00", cover.countdown?.textAt(wall))
        expectChangeIn(5 * MINUTE)
    }

    fun `a pause runs on through a moved clock and a reboot`() = with(paused) {
        setClock(wall + HOUR)
        reboot(offFor = 4 * MINUTE)
        launch(BROKER)
        expectChangeIn(11 * MINUTE)
    }

    fun `a clock set back while the phone is off does not hold a pause for ever`() = with(paused) {
        pass(5 * MINUTE)
        guard.minutePassed()
        reboot(offFor = -2 * HOUR)
        launch(BROKER)
        expectChangeIn(10 * MINUTE)
    }

    fun `entries from before the snapshot are no move of the clock`() = with(TestPhone(day("open"))) {
        setClock(RESET + HOUR)
        pass(1)
        guard.disconnect(stillEnabled = true)
        wall = TEN
        mailbox.publish(day("open") + ("clocks" to clocks().toPlain()))
        restartService()
        launch(BROKER)
        expectLog("clock_changed", "stopped", "started", "visit")
    }

    fun `trading hours uncover and cover on time`() {
        val hours = listOf(MIDNIGHT to TEN + HOUR, TEN + 3 * HOUR to RESET)
            .map { (from, until) -> period(from, until, PAUSE_WORDS, counts = false) }
        with(TestPhone(day("open").startingWith(*hours.toTypedArray()))) {
            launch(BROKER)
            expectChangeIn(HOUR)
            expectChangeIn(2 * HOUR)
            expectLog("covered", "visit")
        }
    }

    fun `a pause that is still to come covers on time`() =
        with(TestPhone(day("open").startingWith(pause(TEN + HOUR, RESET)))) {
            launch(BROKER)
            expectChangeIn(HOUR)
        }

    fun `the words and the countdown follow the periods, and past the last nothing counts`() = with(TestPhone()) {
        launch(BROKER)
        assertEquals(Words(Look.RING, "MetaTrader 5 is locked", LOSS, "New day in"), cover.words)
        pass(RESET - wall)
        assertEquals(Words(Look.CARD, "Checklist first", "MetaTrader 5 opens after it.", "Day resets in"), cover.words)
        pass(DAY)
        assertEquals(Countdown(RESET + DAY, RESET + 2 * DAY), cover.countdown)
        pass(40 * DAY)
        launch(CHARTS)
        assertContains(cover.words.reason, "Open Dawnlatch")
        expectLog("attempt", "covered")
    }

    fun `a newcomer is covered when the list is, and nothing is kept of it`() = with(TestPhone()) {
        val newcomers = "newcomers" to listOf(NOTES)
        publish(day("open").withPrompt(startedAt = MIDNIGHT) + newcomers)
        launch(NOTES)
        expect(attempts = 0)
        publish(day("closed") + newcomers)
        listOf(LAUNCHER, NOTES).forEach(::launch)
        expect(NOTES, attempts = 0)
        files.delete(SNAPSHOT_FILE)
        guard.look()
        expect(NOTES, attempts = 0)
        expectLog()
        assertEquals(emptyList(), mailbox.readCoverTimings())
    }

    fun `an app that has left the list is covered only in the period that keeps it`() {
        val closedDay = period(MIDNIGHT - DAY, MIDNIGHT, CLOSED_WORDS) + ("alsoCovers" to listOf(NOTES))
        with(TestPhone(day("pre_checklist").startingWith(closedDay))) {
            launch(NOTES)
            expect(attempts = 0)
            setClock(MIDNIGHT - HOUR)
            listOf(LAUNCHER, NOTES).forEach(::launch)
            expect(NOTES, attempts = 0)
            expectChangeIn(HOUR)
        }
    }
}
