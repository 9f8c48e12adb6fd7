"""One successful request for each operation, by its id in openapi.json.

The benchmark times these requests, and the generated-request tests vary them.
"""

from dev.samples.accounts import ACCOUNT_SAMPLES
from dev.samples.organizing import FILE_SAMPLES, PEOPLE_SAMPLES, SETUP_SAMPLES
from dev.samples.rides import FLEET_SAMPLES, MESSAGE_SAMPLES, RIDE_SAMPLES

SAMPLE_BUILDERS = (
    ACCOUNT_SAMPLES
    | RIDE_SAMPLES
    | FLEET_SAMPLES
    | MESSAGE_SAMPLES
    | SETUP_SAMPLES
    | PEOPLE_SAMPLES
    | FILE_SAMPLES
)
