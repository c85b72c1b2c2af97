"""The steps with which a new company's templates start, by trade and language."""

from lotwerk.fields import Language

DEFAULT_STEP_TITLES: dict[str, dict[Language, list[str]]] = {
    "painting": {
        Language.DE: ["Aufmaß nehmen", "Abdecken und abkleben", "Grundieren", "Abnahme"],
        Language.EN: ["Measure up", "Cover and mask", "Prime", "Handover"],
    },
}
