"""The Flask extension that several layers share; `create_app` initializes it."""

from flask_socketio import SocketIO

socketio = SocketIO()
