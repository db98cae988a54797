from fastapi import APIRouter

router = APIRouter(tags=["follow-ups"])
