from fastapi import APIRouter

router = APIRouter(tags=["time-evaluation"])
