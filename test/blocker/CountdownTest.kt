package app.dawnlatch.blocker.core

import kotlin.test.assertEquals

class CountdownTest {
    private val countdown = Countdown(RESET - 4 * HOUR, RESET)

    private fun <T> withLeft(vararg times: Long, read: (Long) -> T) = times.map { read(RESET - it) }

    fun `it rounds up, runs past 24 hours and stops at zero`() = assertEquals(
        listOf("24:30:00", "09:12:44", "00:00:01", "00:00:00", "00:00:00"),
        withLeft(DAY + HOUR / 2, 33_164_000, 1, 0, -5000, read = countdown::textAt),
    )

    fun `it ticks when its text changes`() =
        assertEquals(listOf(1000L, 1, 999), withLeft(5000, 5001, 4999, read = countdown::nextTickIn))

    fun `a screen reader hears whole minutes`() = assertEquals(
        listOf("9 hours 13 minutes", "1 hour", "1 minute", "1 minute"),
        withLeft(33_164_000, HOUR, 60_000, 0, read = countdown::spokenAt),
    )

    fun `the ring fills from the close to the reset`() {
        assertEquals(listOf(0f, 0f, 0.75f, 1f, 1f), withLeft(DAY, 4 * HOUR, HOUR, 0, -1, read = countdown::ringAt))
        assertEquals(0f, countdown.copy(ringFrom = RESET).ringAt(RESET))
    }
}
