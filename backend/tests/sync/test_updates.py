import json

import pytest
from websockets.exceptions import ConnectionClosed

from tests.support.client import receive_frame_type
from tests.support.records import build_order, encode_image

CLOSE_CODE_INVALID_TOKEN = 4401


def receive_close_code(websocket):
    try:
        while True:
            websocket.recv(timeout=10)
    except ConnectionClosed as closure:
        return closure.rcvd.code


def test_push_notifies_a_device_on_another_worker(start_api, device, second_device):
    with second_device.use_api(start_api()).subscribe_to_updates() as websocket:
        device.sync_records(orders=[build_order()])
        assert receive_frame_type(websocket) == "changed"


def test_qr_upload_notifies_the_other_device(device, second_device):
    with second_device.subscribe_to_updates() as websocket:
        device.upload_qr_image(encode_image())
        assert receive_frame_type(websocket) == "changed"


def test_replayed_push_sends_no_frame(device):
    with device.subscribe_to_updates() as websocket:
        device.sync_records(orders=[build_order()])
        assert receive_frame_type(websocket) == "changed"
        device.sync_records(orders=[build_order()])
        with pytest.raises(TimeoutError):
            websocket.recv(timeout=0.2)


def test_push_of_another_seller_sends_no_frame(api, device):
    with api.sign_in().subscribe_to_updates() as websocket:
        device.sync_records(orders=[build_order()])
        with pytest.raises(TimeoutError):
            websocket.recv(timeout=0.2)


def test_idle_socket_gets_heartbeats(start_api, device):
    with device.use_api(
        start_api(heartbeat_interval_seconds=0.05)
    ).subscribe_to_updates() as websocket:
        assert [receive_frame_type(websocket) for _ in range(2)] == ["heartbeat", "heartbeat"]


@pytest.mark.parametrize("frame", ["", "[]", '{"accessToken": "garbage"}', b"\xff"])
def test_invalid_first_frame_closes_the_socket(api, frame):
    with api.connect_websocket() as websocket:
        websocket.send(frame)
        assert receive_close_code(websocket) == CLOSE_CODE_INVALID_TOKEN


def test_missing_first_frame_closes_the_socket(api, monkeypatch):
    monkeypatch.setattr("dibsbook.sync.updates.AUTH_FRAME_TIMEOUT_SECONDS", 0.05)
    with api.connect_websocket() as websocket:
        assert receive_close_code(websocket) == CLOSE_CODE_INVALID_TOKEN


def test_revoked_token_gets_no_ready_frame(device):
    device.send_request("POST", "/auth/sign-out")
    with pytest.raises(ConnectionClosed, match="4401"), device.subscribe_to_updates():
        pass


def test_token_expiry_closes_the_socket(api, device, change_expiry):
    with api.connect_websocket() as websocket:
        websocket.send(json.dumps({"accessToken": change_expiry(device.access_token, 2)}))
        assert receive_close_code(websocket) == CLOSE_CODE_INVALID_TOKEN


def test_sign_out_closes_the_socket(device):
    with device.subscribe_to_updates() as websocket:
        device.send_request("POST", "/auth/sign-out")
        assert receive_close_code(websocket) == CLOSE_CODE_INVALID_TOKEN


def test_password_change_closes_the_socket_of_another_device(device, second_device):
    with second_device.subscribe_to_updates() as websocket:
        device.set_password()
        assert receive_close_code(websocket) == CLOSE_CODE_INVALID_TOKEN


def test_account_deletion_closes_the_socket_of_another_device(device, second_device):
    with second_device.subscribe_to_updates() as websocket:
        device.send_request("DELETE", "/account")
        assert receive_close_code(websocket) == CLOSE_CODE_INVALID_TOKEN
