package app.dawnlatch.blocker.core

import kotlin.test.assertEquals

const val BROKER = "net.metaquotes.metatrader5"
const val CHARTS = "com.tradingview.tradingviewapp"
const val NOTES = "com.example.notes"
const val DAWNLATCH = "app.dawnlatch"
const val LAUNCHER = "com.android.launcher3"
const val DIALLER = "com.google.android.dialer"
const val SETTINGS = "com.android.settings"
const val SYSTEM_UI = "com.android.systemui"

const val HOUR = 3_600_000L
const val DAY = 24 * HOUR
const val MIDNIGHT = 1_799_712_000_000L
const val RESET = MIDNIGHT + DAY
const val LOSS = "Your first loss ended the day at 09:00."

val WHOLE = Bounds(0, 0, 1080, 2400)
val SIDEWAYS = Bounds(0, 0, 2400, 1080)
val TOP = Bounds(0, 0, 1080, 1190)
val BOTTOM = Bounds(0, 1210, 1080, 2400)
val DIALOG = Bounds(90, 800, 990, 1600)
val CORNER = Bounds(500, 1900, 1040, 2204)

val EXEMPT = setOf(DAWNLATCH, LAUNCHER, DIALLER, SETTINGS)

/** A snapshot as it crosses the bridge. */
fun day(state: String, packages: List<String> = listOf(BROKER, CHARTS), cursor: Int = 0): Map<String, Any?> = mapOf(
    "packages" to packages,
    "state" to state,
    "reason" to if (state == "closed") LOSS else "",
    "validFrom" to MIDNIGHT.toDouble(),
    "validUntil" to RESET.toDouble(),
    "ringFrom" to (if (state == "closed") MIDNIGHT + 9 * HOUR else MIDNIGHT).toDouble(),
    "resets" to (1..35).map { (RESET + it * DAY).toDouble() },
    "logCursor" to cursor.toDouble(),
)

class MemoryFiles : Files {
    val texts = mutableMapOf<String, String>()
    var uses = 0

    override fun read(name: String) = texts[name].also { uses++ }

    override fun replace(name: String, text: String) {
        uses++
        texts[name] = text
    }

    override fun append(name: String, text: String) = replace(name, texts[name].orEmpty() + text)

    override fun delete(name: String) {
        texts.remove(name)
    }
}

/** A phone at 10:00, on its launcher, with the service connected. Its events are modelled, not recorded. */
internal class TestPhone(published: Map<String, Any?>? = day("closed"), val files: Files = MemoryFiles()) : Phone {
    val mailbox = Mailbox(files)
    var wall = MIDNIGHT + 10 * HOUR
    var elapsed = HOUR
    var boot = 7
    var fontScale = 1f
    var unlocked = true
    var ownerReads = 0
    var appStarts = 0
    var coverLimit = Int.MAX_VALUE
    var onShow: (List<Cover>) -> Unit = {}
    var background: (() -> Unit) -> Unit = { it() }
    var covers = emptyList<Cover>()
    var timer: Long? = null
    private var lastId = 0
    var windows = listOf(window(LAUNCHER))
    var guard = Guard(this, files)

    init {
        published?.let(mailbox::publish)
        guard.connect()
    }

    override fun isExempt(packageId: String) = packageId in EXEMPT

    override fun wall() = wall

    override fun elapsed() = elapsed

    override fun boot() = boot

    override fun zone() = "Europe/London"

    override fun density() = 2.75f

    override fun fontScale() = fontScale

    override fun inUse() = unlocked

    override fun listWindows() = windows

    override fun show(covers: List<Cover>): Boolean {
        onShow(covers)
        this.covers = covers.take(coverLimit)
        return covers.size <= coverLimit
    }

    override fun backToApp() {
        appStarts++
    }

    override fun lookAgainAt(elapsed: Long?) {
        timer = elapsed
    }

    override fun inBackground(work: () -> Unit) = background(work)

    fun window(owner: String?, bounds: Bounds = WHOLE, pip: Boolean = false, id: Int = ++lastId) =
        ListedWindow(id, true, bounds, pip) { owner.also { ownerReads++ } }

    fun systemWindow(owner: String, bounds: Bounds = WHOLE) = ListedWindow(++lastId, false, bounds, false) { owner }

    /** Puts exactly these windows on screen, with an event that names no app. */
    fun display(vararg shown: ListedWindow) {
        windows = shown.toList()
        guard.look()
    }

    fun launch(packageId: String) = window(packageId).also {
        windows = listOf(it)
        guard.windowsChanged(packageId, it.id)
    }

    fun publish(fields: Map<String, Any?>) {
        mailbox.publish(fields)
        guard.look()
    }

    fun restartService() {
        covers = emptyList()
        guard = Guard(this, files)
        guard.connect()
    }

    fun setClock(to: Long) {
        wall = to
        guard.clockChanged()
    }

    fun pass(duration: Long) {
        val end = elapsed + duration
        while (elapsed < end) {
            val step = minOf(timer ?: end, end) - elapsed
            check(step > 0) { "The timer would spin." }
            wall += step
            elapsed += step
            if (timer == elapsed) guard.look()
        }
    }

    fun logged(kind: LogKind) = files.logEntries().filter { it.kind == kind }

    fun expect(vararg covered: String, attempts: Int) {
        assertEquals(covered.toList(), covers.map { it.packageId }, "Covers")
        assertEquals(attempts, logged(LogKind.ATTEMPT).size, "Attempts")
    }
}
