package app.dawnlatch.blocker.core

import kotlin.test.assertContains
import kotlin.test.assertEquals
import kotlin.test.assertFailsWith

/** Every later release must read these lines. Their checksums were worked out with zlib. */
class FormatsTest {
    private val snapshot =
        Snapshot(setOf("a.b", "c.d"), DayState.CLOSED, "That’s 3 of 3.", 1000, 9000, 4000, listOf(18000, 27000), 12)
    private val files = MemoryFiles()

    private fun tabbed(line: String) = line.replace('|', '\t')

    fun `the snapshot`() {
        val text = tabbed("snapshot|1|closed|That’s 3 of 3.|1000|9000|4000|12|18000 27000|a.b c.d|958935c4")
        assertEquals(text, encodeSnapshot(snapshot))
        assertEquals(snapshot, decodeSnapshot(text))
    }

    fun `the package list`() {
        val text = tabbed("package|1|a.b|89166de3\npackage|1|c.d|63f11cb8")
        assertEquals(text, encodePackages(snapshot.packages))
        assertEquals(snapshot.packages, decodePackages(text))
    }

    fun `the log and its counter`() {
        val entry = LogEntry(13, LogKind.ATTEMPT, "a.b", 5000, 60, 7, "Asia/Kolkata")
        files.replace("counter", tabbed("counter|1|12|9056ce69"))
        LogWriter(files).append { entry.copy(number = it) }
        assertEquals(tabbed("\nentry|1|13|attempt|a.b|5000|60|7|Asia/Kolkata|8d8d3ad5"), files.read("log"))
        assertEquals(listOf(entry), files.logEntries())
    }

    fun `empty lists and instants before 1970 come back as they were`() {
        val bare = snapshot.copy(packages = emptySet(), reason = "", validFrom = -5, resets = emptyList())
        assertEquals(bare, decodeSnapshot(encodeSnapshot(bare)))
    }

    fun `a reason cannot break out of its field`() {
        val read = decodeSnapshot(encodeSnapshot(snapshot.copy(reason = "a\topen\nb 🌙")))
        assertEquals(snapshot.copy(reason = "a open b 🌙"), read)
    }

    fun `a bad snapshot is refused by name, and nothing is written`() {
        val mistakes = listOf(
            "state" to "unlocked",
            "reason" to null,
            "validUntil" to Double.POSITIVE_INFINITY,
            "validFrom" to Double.NaN,
            "logCursor" to "3",
            "resets" to listOf(null),
            "packages" to listOf("two words"),
            "packages" to listOf(""),
        )
        for (mistake in mistakes) {
            val error = assertFailsWith<IllegalArgumentException> { Mailbox(files).publish(day("open") + mistake) }
            assertContains(error.message.orEmpty(), mistake.first)
        }
        assertEquals(emptyMap(), files.texts)
    }
}
