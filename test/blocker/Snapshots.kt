package app.dawnlatch.blocker.core

// Snapshots as they cross the bridge, published at 10:00.

typealias Plain = Map<String, Any?>

const val MINUTE = 60_000L
const val HOUR = 60 * MINUTE
const val DAY = 24 * HOUR
const val MIDNIGHT = 1_799_712_000_000L
const val TEN = MIDNIGHT + 10 * HOUR
const val RESET = MIDNIGHT + DAY
const val SLACK = 5 * MINUTE
const val LOSS = "Your first loss ended the day at 09:00."

const val CLOSED_WORDS = 0
const val CHECKLIST_WORDS = 1
const val PAUSE_WORDS = 2
const val TEST_WORDS = 3

/** JavaScript has only one kind of number. */
fun plain(vararg fields: Pair<String, Any?>): Plain =
    fields.associate { (name, value) -> name to ((value as? Number)?.toDouble() ?: value) }

fun words(look: String, title: String, reason: String = "", label: String = "") =
    plain("look" to look, "title" to title, "reason" to reason, "countdownLabel" to label, "note" to "")

fun period(from: Long?, until: Long?, words: Int?, counts: Boolean = words != null) = plain(
    "wallFrom" to from,
    "wallUntil" to until,
    "realFrom" to null,
    "realUntil" to null,
    "words" to words,
    "counts" to counts,
    "alsoCovers" to emptyList<String>(),
    "ringFrom" to (from ?: 0),
    "ringUntil" to (until ?: 0),
    "ringIsReal" to false,
)

fun pause(from: Long, until: Long) = period(null, null, PAUSE_WORDS, counts = false) +
    plain("realFrom" to from, "realUntil" to until, "ringFrom" to from, "ringUntil" to until, "ringIsReal" to true)

fun day(state: String, packages: List<String> = listOf(BROKER, CHARTS), cursor: Int = 0, daysAfter: Int = 3): Plain {
    val today = mapOf("open" to null, "closed" to CLOSED_WORDS, "pre_checklist" to CHECKLIST_WORDS).getValue(state)
    return plain(
        "packages" to packages,
        "newcomers" to emptyList<String>(),
        "clocks" to Clocks(TEN, HOUR, 7).toPlain(),
        "now" to TEN,
        "words" to listOf(
            words("ring", "{app} is locked", LOSS, "New day in"),
            words("card", "Checklist first", "{app} opens after it.", "Day resets in"),
            words("ring", "Step away for a bit"),
            words("plain", "This is a test"),
        ),
        "periods" to listOf(period(MIDNIGHT, RESET, today)) +
            (1..daysAfter).map { period(MIDNIGHT + it * DAY, RESET + it * DAY, CHECKLIST_WORDS) },
        "lease" to plain("from" to MIDNIGHT, "until" to RESET, "slack" to SLACK).takeIf { today == null },
        "prompt" to null,
        "test" to null,
        "logSeen" to cursor,
        "logCursor" to cursor,
    )
}

fun Plain.startingWith(vararg periods: Plain) = this + ("periods" to periods.toList() + getValue("periods") as List<*>)

fun Plain.withPrompt(startedAt: Long? = null, startedIn: String = "") = this + plain(
    "prompt" to plain(
        "after" to 20 * MINUTE,
        "startedAt" to startedAt,
        "startedIn" to startedIn,
        "title" to "Anything to log?",
        "reason" to "You opened {app} at {time}.",
        "figure" to "1 / 3",
        "caption" to "trades used",
    ),
)

fun Plain.withTest(packageId: String = BROKER, until: Long = TEN + MINUTE) =
    this + ("test" to plain("packageId" to packageId, "until" to until, "words" to TEST_WORDS))
