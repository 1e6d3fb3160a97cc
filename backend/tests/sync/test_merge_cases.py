from operator import itemgetter

import pytest

from tests.support.records import build_record, load_cases

MERGE_CASES = load_cases("merge")
READ_ONLY_SETTINGS = {"qrImageHash": None, "hasPassword": False}


def apply_defaults(key, value):
    if key == "deletedOrderIds":
        return value
    if key == "settings":
        return build_record(key, **value)
    return [build_record(key, **overrides) for overrides in value]


def build_changes(changes):
    return {key: apply_defaults(key, value) for key, value in changes.items()}


@pytest.mark.parametrize("case", MERGE_CASES["cases"], ids=itemgetter("name"))
def test_merge_case(api, case):
    device = api.sign_in()
    *earlier_pushes, last_push = map(build_changes, [MERGE_CASES["setup"], *case["pushes"]])
    for changes in earlier_pushes:
        device.sync_records(**changes)

    if "expectedInvalid" in case:
        response = device.post_sync(**last_push)
        assert (response.status_code, response.json()["records"]) == (422, case["expectedInvalid"])
    else:
        device.sync_records(**last_push)

    records = device.pull_all_records()
    for key, expected in build_changes(case["expected"]).items():
        if key == "settings":
            assert records[key] == expected | READ_ONLY_SETTINGS
        elif key == "deletedOrderIds":
            assert sorted(records[key]) == expected
        else:
            assert sorted(records[key], key=itemgetter("id")) == expected
