"""Two sellers that use identical record ids."""

import pytest

from tests.support.records import build_event, build_order, build_timestamp, encode_image


@pytest.fixture(autouse=True)
def stored_records(device):
    device.sync_records(orders=[build_order()], events=[build_event()])
    device.upload_qr_image(encode_image(color="red"))
    return device.pull_all_records()


@pytest.fixture
def other_seller(api):
    return api.sign_in()


def test_pull_returns_no_record_of_another_seller(other_seller):
    other_seller.push_parents()
    records = other_seller.pull_all_records()
    assert (records["orders"], records["events"]) == ([], [])


def test_push_is_not_merged_with_the_record_of_another_seller(other_seller):
    other_seller.push_parents()
    order = build_order(itemDescription="Wool coat")
    assert other_seller.sync_records(orders=[order])["records"]["orders"] == [order]


def test_push_does_not_change_the_record_of_another_seller(device, other_seller, stored_records):
    other_seller.push_parents()
    order = build_order(
        sellerId=device.seller_id, priceMinor=1, fieldUpdatedAt={"priceMinor": build_timestamp(9)}
    )
    other_seller.sync_records(orders=[order])
    assert device.pull_all_records() == stored_records


def test_deletion_does_not_reach_the_order_of_another_seller(device, other_seller, stored_records):
    other_seller.sync_records(deletedOrderIds=[build_order()["id"]])
    assert device.pull_all_records() == stored_records


def test_record_of_another_seller_is_not_a_parent(other_seller):
    response = other_seller.post_sync(events=[build_event()])
    assert [record["reason"] for record in response.json()["records"]] == ["missing_parent"]


def test_qr_image_of_another_seller_is_not_readable(other_seller):
    assert other_seller.send_request("GET", "/account/qr-image").status_code == 404


def test_qr_image_of_another_seller_is_not_writable(device, other_seller):
    expected_png = device.send_request("GET", "/account/qr-image").content
    other_seller.upload_qr_image(encode_image(color="blue"))
    other_seller.send_request("DELETE", "/account/qr-image")
    assert device.send_request("GET", "/account/qr-image").content == expected_png
