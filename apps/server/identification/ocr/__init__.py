import os

# ONNX Runtime reads this variable on import. Without it, the library writes a device id and
# uploads usage events; its Python switch takes effect too late.
os.environ["ORT_DISABLE_TELEMETRY"] = "1"
