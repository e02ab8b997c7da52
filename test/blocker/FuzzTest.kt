package app.dawnlatch.blocker.core

import kotlin.random.Random
import kotlin.test.assertEquals
import kotlin.test.assertNull
import kotlin.test.assertTrue

private const val ROUNDS = 20_000

class FuzzTest {
    private val random = Random(20270112)
    private val openSnapshot = TestPhone(day("open")).files.read(SNAPSHOT_FILE)!!

    private fun damage(text: String): String {
        var bytes = text.encodeToByteArray()
        repeat(random.nextInt(1, 4)) {
            val from = random.nextInt(bytes.size + 1)
            val to = minOf(bytes.size, from + random.nextInt(12))
            val head = bytes.copyOfRange(0, from)
            val tail = bytes.copyOfRange(to, bytes.size)
            bytes = when (random.nextInt(6)) {
                0 -> head
                1 -> head + tail
                2 -> head + random.nextBytes(to - from) + tail
                3 -> head + ByteArray(to - from) + tail
                4 -> head + "\t\n -09".random(random).code.toByte() + tail
                else -> bytes.copyOfRange(0, to) + bytes.copyOfRange(from, bytes.size)
            }
        }
        return bytes.decodeToString().takeIf { it != text } ?: damage(text)
    }

    fun `no damaged snapshot lets an app through`() = with(TestPhone(day("open"))) {
        repeat(ROUNDS) {
            files.replace(SNAPSHOT_FILE, openSnapshot)
            launch(LAUNCHER)
            files.replace(SNAPSHOT_FILE, damage(openSnapshot))
            launch(BROKER)
            expect(BROKER, attempts = 0)
        }
    }

    fun `every cut and every flipped bit spoils a snapshot`() {
        for (index in openSnapshot.indices) {
            assertNull(decodeSnapshot(openSnapshot.take(index)))
            for (bit in 0..7) {
                val flipped = Char(openSnapshot[index].code xor (1 shl bit))
                assertNull(decodeSnapshot(openSnapshot.replaceRange(index, index + 1, "$flipped")))
            }
        }
    }

    fun `nonsense under a true checksum is refused`() {
        val nonsense = listOf("x", "1.5", "-", "1e3", "99999999999999999999", "OPEN")
        val snapshot = openSnapshot.split("\t").drop(2).dropLast(1)
        val notFreeText = snapshot.indices.filter { snapshot[it].matches(Regex("\\d+|true|false|ring|card|plain")) }
        val entry = listOf("1", "attempt", BROKER, "2", "3", "4", "UTC")
        val files = MemoryFiles()
        for (word in nonsense) {
            fun List<String>.spoiltAt(index: Int) = toMutableList().also { it[index] = word }
            for (index in notFreeText) {
                assertNull(decodeSnapshot(encodeLine("snapshot", snapshot.spoiltAt(index))))
            }
            for (index in listOf(0, 1, 3, 4, 5)) {
                files.append(LOG_FILE, "\n" + encodeLine("entry", entry.spoiltAt(index)))
            }
            assertNull(decodeSnapshot(encodeLine("snapshot", snapshot + word)))
        }
        assertEquals(emptyList(), files.logEntries().toList())
    }

    fun `a damaged package list gives exactly its whole lines`() {
        val packages = (1..8).map { "com.example.broker$it" }.toSet()
        repeat(ROUNDS) {
            val text = damage(encodePackages(packages))
            val lines = text.split("\n")
            assertEquals(packages.filter { encodePackages(setOf(it)) in lines }.toSet(), decodePackages(text))
        }
    }

    fun `a damaged log gives exactly its whole lines from any number on, and takes the next entry`() {
        val entries = (1L..8).map { LogEntry(it, LogKind.entries.random(random), BROKER, Clocks(it, it, 1), "UTC") }
        val files = MemoryFiles()
        repeat(ROUNDS) {
            val text = damage(entries.joinToString("", transform = ::encodeEntry))
            val lines = text.split("\n")
            files.replace(LOG_FILE, text)
            files.replace(COUNTER_FILE, encodeLine("counter", listOf("8")))
            LogWriter(files).append(entries[0])
            val whole = entries.filter { encodeEntry(it).drop(1) in lines } + entries[0].copy(number = 9)
            assertEquals(whole, files.logEntries().toList())
            val cursor = random.nextLong(11)
            assertEquals(whole.filter { it.number > cursor }, files.logEntries(cursor).toList())
            LogWriter(files).trim(cursor)
            assertEquals(whole.filter { it.number > cursor }, files.logEntries().toList())
        }
    }

    fun `whatever befalls the log and the snapshot, each new number is higher`() = with(TestPhone()) {
        var highest = 1L
        repeat(ROUNDS) {
            when (random.nextInt(5)) {
                0 -> publish(day("closed", cursor = random.nextInt(highest.toInt() + 1)))
                1 -> files.delete(SNAPSHOT_FILE)
                2 -> mailbox.eraseRecords()
                3 -> files.replace(LOG_FILE, damage(files.read(LOG_FILE).orEmpty()))
                else -> publish(day("closed", cursor = highest.toInt()))
            }
            if (random.nextBoolean()) restartService() else setClock(wall + 1)
            val number = files.logEntries().last().number
            assertTrue(number > highest, "$number came after $highest")
            highest = number
        }
    }
}
