package app.dawnlatch.blocker.core

import kotlin.test.assertContains
import kotlin.test.assertEquals
import kotlin.test.assertFailsWith

fun tabbed(line: String) = line.replace('|', '\t')

/** Every later release must read these lines. Their checksums were worked out with zlib. */
class FormatsTest {
    private val closed = Words(Look.RING, "{app} is locked", "That’s 3 of 3.", "New day in", "Rest")
    private val snapshot = Snapshot(
        packages = setOf("a.b", "c.d"),
        newcomers = setOf("e.f"),
        clocks = Clocks(1000, 60, 7),
        now = 1100,
        logSeen = 13,
        logCursor = 12,
        words = listOf(closed),
        periods = listOf(Period(Span(1000, 9000), Span(null, 8000), 0, true, 4000, 9000, false, listOf("g.h"))),
        lease = Lease(1000, 9000, 300),
        prompt = Prompt(600, 2000, "a.b", Words(Look.PROMPT, "Log?", "At {time}", figure = "1 / 3", caption = "used")),
        test = LockTest("c.d", 5000, 0),
    )
    private val files = MemoryFiles()

    fun `the snapshot`() {
        val text = tabbed(
            "snapshot|2|a.b c.d|e.f|1000|60|7|1100|13|12|1|ring|{app} is locked|That’s 3 of 3.|New day in|R" +
                "est|1|1000|9000||8000|0|true|4000|9000|false|g.h|1|1000|9000|300|1|600|2000|" +
                "a.b|Log?|At {time}|1 / 3|used|1|c.d|5000|0|7d6023e3",
        )
        assertEquals(text, encodeSnapshot(snapshot))
        assertEquals(snapshot, decodeSnapshot(text))
    }

    fun `the package list`() {
        val text = tabbed("package|1|a.b|89166de3\npackage|1|c.d|63f11cb8")
        assertEquals(text, encodePackages(snapshot.packages))
        assertEquals(snapshot.packages, decodePackages(text))
    }

    fun `the log and its counter`() {
        val entry = LogEntry(13, LogKind.ATTEMPT, "a.b", Clocks(5000, 60, 7), "Asia/Kolkata")
        files.replace("counter", tabbed("counter|2|12|82e36187"))
        LogWriter(files).append(entry)
        assertEquals(tabbed("\nentry|2|13|attempt|a.b|5000|60|7|Asia/Kolkata|5e16262e"), files.read("log"))
        assertEquals(listOf(entry), files.logEntries().toList())
    }

    fun `the sign of life and the timings`() {
        files.replace("sign", tabbed("sign|2|DARK|5000|60|7|Asia/Kolkata|cf3710e0"))
        files.replace("timings", tabbed("timing|2|a.b|5000|18|4a91d54b"))
        val mailbox = Mailbox(files)
        assertEquals(Clocks(5000, 60, 7).toPlain(), mailbox.readLastSignOfLife())
        assertEquals(listOf(plain("packageId" to "a.b", "wall" to 5000, "delay" to 18)), mailbox.readCoverTimings())
    }

    fun `the errors, with each cause once`() {
        listOf(5000L, 6000L).forEach { files.addServiceError(it, "Oops at Guard.kt:7") }
        assertEquals(tabbed("error|2|5000|Oops at Guard.kt:7|b279f145"), files.read("errors"))
        val expected = listOf(plain("at" to 5000, "cause" to "Oops at Guard.kt:7"))
        assertEquals(expected, Mailbox(files).readServiceErrors())
    }

    fun `empty lists and instants before 1970 come back as they were`() {
        val bare = snapshot.copy(packages = emptySet(), now = -5, periods = emptyList(), lease = null, prompt = null)
        assertEquals(bare, decodeSnapshot(encodeSnapshot(bare)))
    }

    fun `a reason cannot break out of its field`() {
        fun saying(reason: String) = snapshot.copy(words = listOf(closed.copy(reason = reason)))
        assertEquals(saying("a open b 🌙"), decodeSnapshot(encodeSnapshot(saying("a\topen\nb 🌙"))))
    }

    fun `a bad snapshot is refused by name, and nothing is written`() {
        val today = period(MIDNIGHT, RESET, null)
        val mistakes = listOf(
            "look" to ("words" to listOf(words("prompt", "Open"))),
            "words" to ("words" to emptyList<Plain>()),
            "clocks" to ("clocks" to null),
            "now" to ("now" to Double.NaN),
            "wallUntil" to ("periods" to listOf(today + ("wallUntil" to Double.POSITIVE_INFINITY))),
            "periods" to ("periods" to listOf(null)),
            "logCursor" to ("logCursor" to "3"),
            "packages" to ("packages" to listOf("two words")),
            "newcomers" to ("newcomers" to listOf("")),
        )
        for ((name, mistake) in mistakes) {
            val error = assertFailsWith<IllegalArgumentException> { Mailbox(files).publish(day("open") + mistake) }
            assertContains(error.message.orEmpty(), name)
        }
        assertEquals(emptyMap(), files.texts)
    }
}
