package app.dawnlatch.blocker.core

import kotlin.test.assertEquals

class LogPromptTest {
    private val disk = MemoryFiles()
    private val waiting = TestPhone(day("open").withPrompt(), disk)
    private val dueSnapshot = day("open").withPrompt(TEN - HOUR, CHARTS)
    private val due = TestPhone(dueSnapshot)

    private fun TestPhone.expectAsked(vararg apps: String) =
        assertEquals(apps.map { it to Look.PROMPT }, covers.map { it.packageId to it.words.look })

    private fun TestPhone.comeBack() = listOf(LAUNCHER, BROKER).forEach(::launch)

    private fun TestPhone.expectAskedIn(duration: Long) {
        pass(duration - 1)
        comeBack()
        expectAsked()
        pass(1)
        comeBack()
        expectAsked(BROKER)
    }

    fun `the timer starts at the first visit, and the prompt says where and when`() = with(waiting) {
        pass(HOUR)
        launch(CHARTS)
        expectAskedIn(20 * MINUTE)
        assertEquals("You opened TradingView at 11:00.", cover.words.reason)
        assertEquals("1 / 3" to "trades used", cover.words.figure to cover.words.caption)
    }

    fun `it never comes up over an app that is in use`() = with(waiting) {
        val broker = launch(BROKER)
        pass(HOUR)
        val passing = listOf(window(null), window(BROKER, DIALOG), window(NOTES, DIALOG), systemWindow(SYSTEM_UI))
        for (other in passing) {
            display(other)
            display(broker)
            expectAsked()
        }
        restartService()
        expectAsked()
    }

    fun `unlocking onto it, or coming from any app that took its place, is an arrival`() {
        val arrivals = listOf<TestPhone.() -> Unit>(
            { listOf(false, true).forEach(::switchScreen) },
            { listOf(NOTES, BROKER).forEach(::launch) },
            { listOf(CHARTS, BROKER).forEach(::launch) },
        )
        for (arrive in arrivals) {
            with(TestPhone(day("open").withPrompt())) {
                launch(BROKER)
                pass(HOUR)
                arrive()
                expectAsked(BROKER)
                expectLog("visit")
            }
        }
    }

    fun `it stays until it is answered, which starts the timer again`() = with(due) {
        launch(BROKER)
        pass(HOUR)
        launch(BROKER)
        publish(dueSnapshot)
        expectAsked(BROKER)
        repeat(2) { guard.answerPrompt(BROKER) }
        expectAsked()
        expectLog("answered", "visit")
        expectAskedIn(20 * MINUTE)
        assertEquals("You opened MetaTrader 5 at 11:00.", cover.words.reason)
    }

    fun `the timer runs in real time, through a kill and a reboot`() = with(waiting) {
        launch(BROKER)
        pass(5 * MINUTE)
        setClock(wall + HOUR)
        restartService()
        reboot(offFor = 5 * MINUTE)
        expectAskedIn(10 * MINUTE)
    }

    fun `it asks and takes its answer on a full disk`() = with(waiting) {
        disk.full = true
        launch(BROKER)
        expectAskedIn(20 * MINUTE)
        guard.answerPrompt(BROKER)
        expectAskedIn(20 * MINUTE)
    }

    fun `a trade saved beside the app uncovers it, and starts the timer there`() = with(due) {
        display(window(BROKER, TOP), window(DAWNLATCH, BOTTOM))
        expectAsked(BROKER)
        for (seen in 1..2) {
            pass(MINUTE)
            publish(day("open").withPrompt() + plain("logSeen" to seen))
            expectAsked()
        }
        expectLog("visit", "visit")
        expectAskedIn(20 * MINUTE)
    }

    fun `a window too small for the buttons is not asked, even once it grows`() = with(due) {
        display(window(BROKER, CORNER, pip = true), window(LAUNCHER))
        expectAsked()
        display(window(BROKER, CORNER), window(LAUNCHER))
        display(window(BROKER))
        expectAsked()
        expectLog("visit")
    }

    fun `a lock or a pause comes first, and no answer lifts it`() = with(due) {
        launch(BROKER)
        mailbox.publish(dueSnapshot.startingWith(pause(TEN, TEN + HOUR)))
        guard.answerPrompt(BROKER)
        assertEquals("Step away for a bit", cover.words.title)
        pass(30 * MINUTE)
        comeBack()
        assertEquals("Step away for a bit", cover.words.title)
    }

    fun `a swipe home that is let go does not bring it up over an order`() = with(waiting) {
        launch(BROKER)
        pass(HOUR)
        val order = window(BROKER, DIALOG)
        for (shown in listOf(order, window(LAUNCHER), order)) display(shown)
        expectAsked()
        expectLog("visit")
    }

    fun `a swipe home that is let go does not dismiss it`() = with(due) {
        val broker = launch(BROKER)
        launch(LAUNCHER)
        expectAsked()
        display(broker)
        expectAsked(BROKER)
    }
}
