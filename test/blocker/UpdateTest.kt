package app.dawnlatch.blocker.core

import kotlin.test.assertEquals

private const val CLOSED = "snapshot|1|closed|That’s 3 of 3.|1000|9000|4000|12|18000 27000|a.b c.d|958935c4"
private const val OPEN = "snapshot|1|open||1000|9000|1000|12|18000 27000|a.b c.d|c9727a18"

/** The service starts on version 1 files, before Dawnlatch has been opened. */
class UpdateTest {
    private fun updatedWith(snapshot: String, test: TestPhone.() -> Unit) = with(TestPhone(published = null)) {
        files.replace("snapshot", tabbed(snapshot))
        files.replace("log", tabbed("\nentry|1|13|attempt|a.b|5000|60|7|Asia/Kolkata|8d8d3ad5"))
        files.replace("counter", tabbed("counter|1|14|79356b5c"))
        files.delete("sign")
        wall = 6000
        elapsed = 1060
        restartService()
        launch("a.b")
        test()
    }

    fun `a closed day stays covered, and the checklist follows it`() = updatedWith(CLOSED) {
        assertEquals("That’s 3 of 3." to Countdown(4000, 9000), cover.words.reason to cover.countdown)
        for (countdown in listOf(Countdown(9000, 18000), Countdown(18000, 27000), null)) {
            pass(9000)
            assertEquals("Checklist first" to countdown, cover.words.title to cover.countdown)
        }
    }

    fun `an open day stays open until the clock leaves it`() = updatedWith(OPEN) {
        expect(attempts = 1)
        listOf(9000L, 6000L).forEach(::setClock)
        expect("a.b", attempts = 1)
    }

    fun `no logged attempt is lost, and the numbers go on`() = updatedWith(CLOSED) {
        val log = mailbox.readLog(12, 10).map { it["number"] to it["kind"] }
        assertEquals(listOf(13.0 to "attempt", 15.0 to "started", 16.0 to "attempt"), log)
    }
}
