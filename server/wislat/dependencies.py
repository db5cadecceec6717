"""Typed access to what `create_app` stores. The getters are async to avoid a thread switch."""

from typing import Annotated, cast

from fastapi import Depends, Request
from sqlalchemy import Engine

from wislat.config import Settings


async def get_settings(request: Request) -> Settings:
    return cast(Settings, request.app.state.settings)


async def get_engine(request: Request) -> Engine:
    return cast(Engine, request.app.state.engine)


SettingsDependency = Annotated[Settings, Depends(get_settings)]
EngineDependency = Annotated[Engine, Depends(get_engine)]
