package app.dawnlatch.blocker.core

import kotlin.test.assertEquals

class LogTest {
    private val phone = TestPhone()

    private fun TestPhone.attempt() = listOf(BROKER, LAUNCHER).forEach(::launch)

    private fun TestPhone.numbers() = files.logEntries().map { it.number.toInt() }.toList()

    private fun TestPhone.restart() {
        guard.shuttingDown()
        reboot()
    }

    fun `an entry crosses the bridge with its clocks`() = with(phone) {
        attempt()
        val expected = mapOf(
            "number" to 2.0,
            "kind" to "attempt",
            "packageId" to BROKER,
            "wall" to 1_799_748_000_000.0,
            "elapsed" to 3_600_000.0,
            "boot" to 7.0,
            "zone" to "Europe/London",
        )
        assertEquals(expected, mailbox.readLog(1, 10).single())
    }

    fun `switching off is logged, and a shutdown is not`() = with(phone) {
        guard.disconnect(stillEnabled = true)
        restart()
        guard.disconnect(stillEnabled = false)
        expectLog("started", "switched_off")
    }

    fun `a change of the clock is logged with the new time`() = with(phone) {
        setClock(RESET + HOUR)
        expectLog("clock_changed")
        assertEquals(RESET + HOUR, files.logEntries().last().clocks.wall)
    }

    fun `trimming keeps what the app has not imported`() = with(phone) {
        repeat(3) { attempt() }
        publish(day("closed", cursor = 2))
        assertEquals(listOf(3, 4), numbers())
    }

    fun `numbers go on after the log is trimmed to nothing and the snapshot is lost`() = with(phone) {
        attempt()
        publish(day("closed", cursor = 2))
        assertEquals(emptyList(), numbers())
        files.delete(SNAPSHOT_FILE)
        restart()
        assertEquals(listOf(3), numbers())
    }

    fun `numbers go on after the log is erased`() = with(phone) {
        attempt()
        mailbox.eraseRecords()
        restart()
        attempt()
        assertEquals(listOf(3, 4), numbers())
    }

    fun `without the counter, numbers go on from the log or the cursor`() = with(phone) {
        attempt()
        files.replace(COUNTER_FILE, "damaged")
        restart()
        assertEquals(listOf(1, 2, 3), numbers())
        mailbox.publish(day("closed", cursor = 40))
        files.delete(COUNTER_FILE)
        restart()
        assertEquals(listOf(41), numbers())
    }

    fun `a line torn at any point loses only itself, and its number is not used again`() {
        phone.attempt()
        val log = phone.files.read(LOG_FILE)!!
        for (length in log.lastIndexOf('\n') until log.length) {
            with(TestPhone()) {
                attempt()
                files.replace(LOG_FILE, log.take(length))
                restart()
                assertEquals(listOf(1, 3), numbers(), "Torn at $length")
            }
        }
    }

    fun `a long log is read in pages, with no entry lost or repeated`() = with(phone) {
        files.replace(LOG_FILE, longLog(146_000))
        val pages = generateSequence(mailbox.readLog(0, 5000)) { page ->
            mailbox.readLog((page.last()["number"] as Double).toLong(), 5000).ifEmpty { null }
        }.toList()
        assertEquals(30, pages.size)
        assertEquals((1..146_000).map { it.toDouble() }, pages.flatten().map { it["number"] })
    }
}
