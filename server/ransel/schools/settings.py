from pydantic_settings import BaseSettings


class UdirSettings(BaseSettings):
    udir_school_url: str = "https://data-nsr.udir.no"
    udir_kindergarten_url: str = "https://data-nbr.udir.no"
    udir_weekly_refresh: bool = True
