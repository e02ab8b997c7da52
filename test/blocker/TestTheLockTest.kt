package app.dawnlatch.blocker.core

import kotlin.test.assertEquals

class TestTheLockTest {
    fun `it covers in any state, logs only that it did, and leaves the state as it was`() {
        for ((state, after) in listOf("open" to null, "closed" to Look.RING, "pre_checklist" to Look.CARD)) {
            with(TestPhone(day(state).withTest())) {
                listOf(BROKER, LAUNCHER, BROKER).forEach(::launch)
                pass(MINUTE - 1)
                assertEquals("This is a test" to null, cover.words.title to cover.countdown)
                pass(1)
                assertEquals(after, covers.singleOrNull()?.words?.look)
                expectLog("tested")
            }
        }
    }

    fun `other apps are as they would be`() = with(TestPhone(day("closed").withTest())) {
        launch(CHARTS)
        expect(CHARTS, attempts = 1)
        publish(day("open").withTest())
        expectLog("attempt", "visit")
    }

    fun `each test is logged once, however often it is published`() = with(TestPhone(day("open").withTest())) {
        launch(BROKER)
        publish(day("open").withTest() + plain("logSeen" to 2))
        expectLog("tested")
        publish(day("open").withTest(until = TEN + 2 * MINUTE) + plain("logSeen" to 2))
        expectLog("tested", "tested")
    }

    fun `a cover that Android refuses does not pass`() = with(TestPhone(day("closed").withTest())) {
        coverLimit = 0
        launch(BROKER)
        expectLog()
    }

    fun `an app that is off the list is covered for the test alone`() = with(TestPhone(day("closed").withTest(NOTES))) {
        launch(NOTES)
        expect(NOTES, attempts = 0)
        pass(MINUTE)
        expect(attempts = 0)
    }
}
