from fastapi import APIRouter

router = APIRouter(tags=["supplier-articles"])
