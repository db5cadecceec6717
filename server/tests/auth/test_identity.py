import pytest

from wislat.auth.identity import parse_identity
from wislat.errors import ApiError, ErrorCode


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (" Shop@Example.COM ", "shop@example.com"),
        ("shop@bücher.de", "shop@xn--bcher-kva.de"),
        ("0599123456", "+970599123456"),
        ("+972599123456", "+970599123456"),
        ("00972 56-912 3456", "+970569123456"),
        ("+970 (0)599123456", "+970599123456"),
        ("٠٥٩٩١٢٣٤٥٦", "+970599123456"),
        ("0521234567", "+972521234567"),
    ],
)
def test_identity_is_canonicalized(text, expected):
    assert parse_identity(text).value == expected


@pytest.mark.parametrize(
    "text",
    [
        "",
        "shop@",
        "shop@example.com\r\nBcc: other@example.com",
        "shop@example.com, other@example.com",
        "=?utf-8?q?other?=@example.com",
        "shop\x00@example.com",
        "059912345",
        "022345678",
        "+962799123456",
    ],
)
def test_invalid_identity_is_rejected(text):
    with pytest.raises(ApiError) as error:
        parse_identity(text)
    assert error.value.code == ErrorCode.INVALID_IDENTITY
